import { getEditionLabel, getSizeLabel } from '../../catalog/printingKeys';
import type { PrintingOption } from './options';

function getName({ editionKey }: PrintingOption): string {
  return getEditionLabel(editionKey) ?? 'Original';
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Adds the year or size only where `options` needs it to stay distinct. */
export function getLabel(
  option: PrintingOption,
  options: readonly PrintingOption[],
): string {
  const ofEdition = options.filter(
    other => other.editionKey === option.editionKey,
  );
  const ofYear = ofEdition.filter(other => other.year === option.year);
  const needsYear =
    option.editionKey === 'rerelease' || ofYear.length < ofEdition.length;
  const name =
    needsYear && option.year !== null
      ? `${option.year} ${lowerFirstLetter(getName(option))}`
      : getName(option);
  if (ofYear.length <= 1) return name;
  return `${name} · ${option.sizeKey ? getSizeLabel(option.sizeKey) : 'Any size'}`;
}
