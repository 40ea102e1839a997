import { type Ref, useState } from "react";
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";

import type { Photo } from "../../../types/api";
import { PhotoPage } from "./PhotoPage";
import type { ZoomProps } from "./ZoomableView";

interface Props extends ZoomProps {
  ref: Ref<FlatList<Photo>>;
  photos: Photo[];
  currentIndex: number;
  onPhotoChange(photo: Photo): void;
}

export function PhotoPager({
  ref,
  photos,
  currentIndex,
  onPhotoChange,
  ...zoomProps
}: Props) {
  const [initialIndex] = useState(currentIndex);
  const { width, isZoomed } = zoomProps;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(event.nativeEvent.contentOffset.x / width);
    const photo = photos[index];
    if (photo && index !== currentIndex) onPhotoChange(photo);
  }

  return (
    <FlatList
      ref={ref}
      data={photos}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      // Each mounted page downloads and decodes a full-size photo.
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({
        index,
        length: width,
        offset: width * index,
      })}
      onScroll={handleScroll}
      renderItem={({ item, index }) => (
        <PhotoPage
          {...zoomProps}
          photo={item}
          isZoomed={isZoomed && index === currentIndex}
        />
      )}
    />
  );
}
