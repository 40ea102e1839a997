import { usePhotoUri } from "../../../hooks/usePhotos";
import type { Photo } from "../../../types/api";
import { OverlayButton } from "./OverlayButton";
import type { ZoomProps } from "./ZoomableView";

interface Props extends Pick<ZoomProps, "isZoomed" | "onZoomChange"> {
  photo: Photo;
}

/** Disabled for a placeholder, where zooming would only block paging. */
export function ZoomSwitch({ photo, isZoomed, onZoomChange }: Props) {
  const { data: uri } = usePhotoUri(photo, "thumbnail");
  return (
    <OverlayButton
      icon="search"
      label="Zoom"
      role="switch"
      aria-checked={isZoomed}
      disabled={!uri}
      onPress={() => onZoomChange(!isZoomed)}
    />
  );
}
