import { normalisePhoneNumber } from "../../src/domain/phoneNumber";
import { LOOPBACK_HOST } from "../backend/ports";
import { simulateSmsReply } from "../backend/simulateSmsReply";
import { DEFAULT_API_PORT } from "./environment";
import { runCommand } from "./runCommand";

const DEMO_SHOP_COUNTRY = "AU";

runCommand(async () => {
  const [phoneText = "", body] = process.argv.slice(2);
  const customerPhone = normalisePhoneNumber(phoneText, DEMO_SHOP_COUNTRY);
  if (!customerPhone || !body) {
    throw new Error(
      'Usage: npm run dev:reply -- "0491 570 156" "See you at 8"',
    );
  }
  const host = process.env.HOISTBOOK_LAN_ADDRESS || LOOPBACK_HOST;
  const port = process.env.HOISTBOOK_API_PORT || DEFAULT_API_PORT;
  await simulateSmsReply(`http://${host}:${port}`, { customerPhone, body });
  console.log(`Stored a reply from ${customerPhone}.`);
});
