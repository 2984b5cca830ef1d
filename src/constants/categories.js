/** A category stores the `light` value as its `colorHex`. */
export const CATEGORY_COLORS = [
  { name: 'red', light: '#C62F3B', dark: '#FF969A' },
  { name: 'orange', light: '#B8500F', dark: '#FFA463' },
  { name: 'amber', light: '#946200', dark: '#F7C453' },
  { name: 'lime', light: '#55730F', dark: '#B5D961' },
  { name: 'green', light: '#2A7544', dark: '#6FCF85' },
  { name: 'teal', light: '#0E7470', dark: '#54D1C6' },
  { name: 'cyan', light: '#0B6E94', dark: '#62C8F0' },
  { name: 'blue', light: '#2B5FC9', dark: '#8AB2FF' },
  { name: 'indigo', light: '#5350CC', dark: '#A7A6FF' },
  { name: 'purple', light: '#8340BF', dark: '#CF9FFF' },
  { name: 'pink', light: '#B8337A', dark: '#FF93C9' },
  { name: 'slate', light: '#566274', dark: '#AAB6C8' },
];

export const CATEGORY_COLORS_BY_HEX = Object.fromEntries(
  CATEGORY_COLORS.map(color => [color.light, color]),
);

export const PRESET_CATEGORIES = [
  ['Wake Up', '#946200', 'cloud-sun'],
  ['Work', '#2B5FC9', 'briefcase'],
  ['Exercise', '#2A7544', 'person-running'],
  ['Medication', '#B8337A', 'pills'],
  ['Rest', '#5350CC', 'moon'],
].map(([name, colorHex, icon], index) => ({
  // Fixed ids keep alarms linked to a preset after the collection is reset.
  id: `00000000-0000-4000-8000-00000000000${index + 1}`,
  name,
  colorHex,
  icon,
  preset: true,
  sortOrder: index,
}));
