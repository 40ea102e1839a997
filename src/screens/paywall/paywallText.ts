import type { PaywallReason } from "../../context/PaywallProvider";
import { FREE_JOB_LIMIT } from "../../domain/planLimits";

export const PAYWALL_HEADINGS: Record<
  PaywallReason,
  { title: string; message: string }
> = {
  branding: {
    title: "Make it look like your shop",
    message:
      "Go Pro to put your logo and colour across the app and on every invoice.",
  },
  calendar: {
    title: "See the week before it starts",
    message:
      "Go Pro to book cars in, drag them to a new time and repeat your regulars.",
  },
  catalogue: {
    title: "Look parts up from the job card",
    message:
      "Go Pro to connect your parts catalogue and see what’s in stock as you type.",
  },
  invoicePdf: {
    title: "Hand over a proper tax invoice",
    message:
      "Go Pro to share, print or e-mail invoices as PDFs with your logo.",
  },
  jobLimit: {
    title: `All ${FREE_JOB_LIMIT} free job slots are in use`,
    message:
      "Invoice a job to free one up, or go Pro and run the whole workshop.",
  },
  photos: {
    title: "Show customers what you found",
    message: "Go Pro to keep photos on every job card, on every device.",
  },
  readOnly: {
    title: "Get the whole team working again",
    message:
      "The free plan is for one person. Go Pro and everyone can make changes again.",
  },
  smsAddon: {
    title: "Remind customers by text",
    message:
      "Go Pro to send booking reminders and answer replies in one shared inbox.",
  },
  team: {
    title: "Bring your team on board",
    message:
      "The free plan is for one person. Go Pro to invite mechanics and front desk.",
  },
  upgrade: {
    title: "Run the whole workshop with Pro",
    message:
      "One subscription covers everyone in your shop, on all their devices.",
  },
};
