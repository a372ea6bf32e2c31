/** `text` has a contrast of at least 4.5 on `background`. */
export type Palette = [
  background: string,
  text: string,
  primary: string,
  secondary: string,
];

/** Ink colors typical of each era of poster printing, oldest first. */
const ERAS: { lastYear: number; palettes: Palette[] }[] = [
  {
    lastYear: 1919,
    palettes: [
      ['#F1E4C6', '#3B2A1E', '#B5502F', '#7D8A4F'],
      ['#33473A', '#F3E7C9', '#D5A544', '#A8553A'],
      ['#6B2B2A', '#F6E8CC', '#D9A860', '#C77B58'],
    ],
  },
  {
    lastYear: 1944,
    palettes: [
      ['#16181F', '#F4E6C3', '#D9A93F', '#A5322A'],
      ['#12344D', '#F6EBD0', '#E8B04B', '#3F8590'],
      ['#A82C24', '#FCF0D5', '#F2B94B', '#2A1C1C'],
      ['#EFE0BD', '#1F2530', '#C8402D', '#24506B'],
    ],
  },
  {
    lastYear: 1964,
    palettes: [
      ['#F4B63F', '#221E22', '#D8432C', '#FFF4DC'],
      ['#14666B', '#FFF4DC', '#F4C04E', '#EE7B5B'],
      ['#F7EEDA', '#23262E', '#E2502F', '#2C8C8F'],
      ['#C63A22', '#FFF6E3', '#FBE3B4', '#211C1E'],
    ],
  },
  {
    lastYear: 1979,
    palettes: [
      ['#3D1A5B', '#FFE9B8', '#FF7A2F', '#E83E8C'],
      ['#3A2317', '#FBE7C0', '#F0A12B', '#D1521F'],
      ['#F58A2B', '#2B1233', '#FFDF6B', '#B3206B'],
      ['#0F2F4A', '#FDF0D2', '#F2C230', '#E0452F'],
    ],
  },
  {
    lastYear: 1999,
    palettes: [
      ['#14123A', '#FFFFFF', '#FF4F9A', '#35D4EC'],
      ['#101014', '#F5F5F0', '#F23A30', '#F9D338'],
      ['#1F3BB3', '#FFFFFF', '#FFD23F', '#FF7AA8'],
    ],
  },
  {
    lastYear: Infinity,
    palettes: [
      ['#252233', '#FFFFFF', '#7AF0C4', '#8F82F0'],
      ['#EDE9E1', '#1B1B20', '#F04E30', '#1B1B20'],
      ['#0E4B47', '#F2F7EC', '#C7E85A', '#F6A98B'],
      ['#D9D4FF', '#252233', '#4B3BC9', '#FF8562'],
    ],
  },
];

/** A work without a year takes the latest era's. */
export function getEraPalettes(year: number | null): Palette[] {
  return ERAS.find(({ lastYear }) => (year ?? Infinity) <= lastYear)!.palettes;
}
