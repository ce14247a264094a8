export const MAYA_CARD = [
  'Maya Collins',
  'Juniper Freight Inc.',
  'Mobile: (628) 555-0136',
  'maya@example.com',
];
export const ZHOU_CARD = ['周文静', '云帆网络科技有限公司', '手机：139 0000 2266'];

/** Puts one photo for each list of printed lines on `device`, and returns their URIs. */
export function addCardPhotos(device, ...cards) {
  device.imagesToPick = cards.map((texts) => {
    const imageUri = `file:///card-${device.textLinesByImageUri.size}.jpg`;
    device.textLinesByImageUri.set(
      imageUri,
      texts.map((text) => ({ text, height: 20 })),
    );
    return imageUri;
  });
  return [...device.imagesToPick];
}
