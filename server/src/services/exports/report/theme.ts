/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 48 };
export const CONTENT = {
  x: PAGE.margin,
  width: PAGE.width - 2 * PAGE.margin,
  top: PAGE.margin,
  bottom: PAGE.height - 64,
};

export const COLORS = {
  ink: '#252233',
  secondary: '#626773',
  caution: '#8A5A00',
  cautionTint: '#FFF4DB',
  panel: '#F4F6F7',
  divider: '#E5E5EA',
  gradient: ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'],
};

export interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
}

export const STYLES = {
  title: { size: 24, color: COLORS.ink, isBold: true },
  figure: { size: 16, color: COLORS.ink, isBold: true },
  heading: { size: 13, color: COLORS.ink, isBold: true },
  subheading: { size: 13, color: COLORS.ink },
  strong: { size: 10, color: COLORS.ink, isBold: true },
  body: { size: 9, color: COLORS.ink },
  caption: { size: 8, color: COLORS.secondary },
  caution: { size: 8, color: COLORS.caution },
} satisfies Record<string, TextStyle>;
