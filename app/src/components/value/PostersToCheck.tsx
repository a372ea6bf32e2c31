import {
  formatCount,
  formatDollars,
  needsPrintingCheck,
  REPRODUCTION_PRESUMED_CENTS,
} from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { formatValue, joinDetails } from '../../utils/labels';
import { Banner } from '../Banner';
import { Disclaimer } from '../Disclaimer';
import { Sheet } from '../Sheet';
import { PosterRow } from '../ThumbnailRow';

const THRESHOLD = formatDollars(REPRODUCTION_PRESUMED_CENTS);

/** Flags the valuable posters that count as originals without anyone having said so. */
export function PostersToCheck() {
  const navigation = useNavigation();
  const postersById = useRecords().data?.postersById;
  const posters = useMemo(
    () => [...(postersById?.values() ?? [])].filter(needsPrintingCheck),
    [postersById],
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (posters.length === 0) return null;

  function openPoster(posterId: string) {
    setIsSheetOpen(false);
    navigation.navigate('PosterDetail', { posterId });
  }

  return (
    <>
      <Banner
        icon="magnifying-glass"
        tone="caution"
        title={`${formatCount(posters.length, 'poster is', 'posters are')} worth ${THRESHOLD} or more only if original`}
        action={{ label: 'Check', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet
          title="Check the printing"
          description="Most copies of posters this valuable are reproductions. These count as originals until you say which printing you have."
          footer={<Disclaimer />}
          onClose={() => setIsSheetOpen(false)}
          list={{
            data: posters,
            renderItem: ({ item }) => (
              <PosterRow
                imageKey={item.displayImageKey}
                cover={item}
                title={item.title}
                subtitle={joinDetails(
                  item.year,
                  `${formatValue(item.currentValueCents)} if original`,
                )}
                onPress={() => openPoster(item.id)}
              />
            ),
          }}
        />
      )}
    </>
  );
}
