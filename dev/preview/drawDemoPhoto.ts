const SIZE = 256;

/** Draws a JPEG of a sun over hills. */
export async function drawDemoPhoto(hue: number): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), { width: SIZE, height: SIZE });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2d canvas context is unavailable');

  const sky = context.createLinearGradient(0, 0, 0, SIZE);
  sky.addColorStop(0, `hsl(${hue}, 70%, 62%)`);
  sky.addColorStop(1, `hsl(${hue + 40}, 90%, 85%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, SIZE, SIZE);

  const circles = [
    { x: 160, y: 104, radius: 36, color: '#FFF8E1' },
    { x: 210, y: 330, radius: 180, color: `hsl(${hue}, 40%, 44%)` },
    { x: 40, y: 350, radius: 180, color: `hsl(${hue}, 45%, 28%)` },
  ];
  for (const { x, y, radius, color } of circles) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }

  const response = await fetch(canvas.toDataURL('image/jpeg'));
  return new Uint8Array(await response.arrayBuffer());
}
