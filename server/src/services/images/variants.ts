/** `report` is the small copy that the PDF report embeds. */
export const IMAGE_VARIANTS = ['full', 'thumbnail', 'report'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

export function getMediaName(imageKey: string, variant: ImageVariant): string {
  return `${imageKey}.${variant}.jpg`;
}
