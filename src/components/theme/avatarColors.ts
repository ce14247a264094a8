export interface AvatarColors {
  fill: string;
  text: string;
}

const HUES = [214, 24, 148, 296, 186, 340, 46, 258];

export function getAvatarColors(name: string, isDark: boolean): AvatarColors {
  let hash = 0;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 31 + name.charCodeAt(index)) % 9973;
  }
  const hue = HUES[hash % HUES.length];
  return isDark
    ? { fill: `hsl(${hue}, 48%, 23%)`, text: `hsl(${hue}, 85%, 86%)` }
    : { fill: `hsl(${hue}, 62%, 90%)`, text: `hsl(${hue}, 62%, 25%)` };
}
