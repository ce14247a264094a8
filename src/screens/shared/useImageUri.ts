import { useEffect, useState } from 'react';

import { useServices } from '../../stores/StoresContext';

/** Resolves a key of the `ImageStore`. Returns null while loading and for a missing image. */
export function useImageUri(imageKey: string | null): string | null {
  const { imageStore } = useServices();
  const [image, setImage] = useState<{ key: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (imageKey === null) return;
    let isCurrent = true;
    void imageStore
      .getImageUri(imageKey)
      .catch(() => null)
      .then((uri) => isCurrent && setImage({ key: imageKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [imageKey, imageStore]);

  return image?.key === imageKey ? image.uri : null;
}
