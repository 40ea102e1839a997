import { Banner, type BannerProps } from "./Banner";

export function ErrorBanner(bannerProps: Omit<BannerProps, "tone" | "icon">) {
  return <Banner tone="danger" icon="alert-circle" {...bannerProps} />;
}
