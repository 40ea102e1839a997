import { Banner } from "../../components/Banner";
import { TextButton } from "../../components/TextButton";
import { useSmsDisabledNotice } from "./useSmsDisabledNotice";

export function SmsDisabledBanner() {
  const { title, message, action } = useSmsDisabledNotice();
  return (
    <Banner tone="brand" icon="lock-closed" title={title} message={message}>
      {action && <TextButton {...action} />}
    </Banner>
  );
}
