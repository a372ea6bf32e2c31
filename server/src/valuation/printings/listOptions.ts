import { getMarketItem, type Market } from '../market';
import type { Subject } from '../types';
import { getKnownOptions } from './knownOptions';
import {
  applyPrinting,
  compareOptions,
  createOption,
  findOption,
  type PrintingOption,
} from './options';
import { createReproductionOption, getSourceOption } from './reproduction';

interface OptionList {
  options: PrintingOption[];
  /** The entry of `options` that has the subject's year, edition and size. */
  ownOption: PrintingOption;
}

/** Lists the printings of the subject's work, its own and Reproduction included. */
export function listOptions(subject: Subject, market: Market): OptionList {
  const item = getMarketItem(subject, market);
  const options = getKnownOptions(item, market);
  const stated = createOption(subject);
  const known =
    findOption(options, stated) ??
    findOption(options, { ...stated, year: item.year });
  if (!known) options.push(stated);

  if (stated.type === 'reproduction') {
    const source = known ? null : getSourceOption(stated, market.work);
    if (source && !findOption(options, source)) options.push(source);
  } else if (!options.some(option => option.type === 'reproduction')) {
    // Through its link, the poster can always return to a known printing.
    const isRestorable =
      subject.workId === market.work?.id &&
      known !== undefined &&
      [null, known.sizeKey].includes(stated.sizeKey);
    options.push(createReproductionOption(isRestorable ? null : stated));
  }

  const ownOption = applyPrinting(known ?? stated, stated);
  return {
    options: options
      .sort(compareOptions)
      .map(option => (option.id === ownOption.id ? ownOption : option)),
    ownOption,
  };
}
