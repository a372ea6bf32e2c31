import type { ValuedWork } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ThumbnailRow } from '../../components/ThumbnailRow';
import { useCatalogThumbnailUri } from '../../hooks/useImages';

export function useOpenWork() {
  const navigation = useNavigation();
  return function openWork(work: ValuedWork, printingId?: string) {
    Keyboard.dismiss();
    navigation.navigate('Work', { work, printingId });
  };
}

interface WorkRowProps {
  work: ValuedWork;
  printingId?: string;
  subtitle: string;
  children: ReactNode;
}

export function WorkRow({ work, printingId, ...rowProps }: WorkRowProps) {
  const openWork = useOpenWork();
  return (
    <ThumbnailRow
      uri={useCatalogThumbnailUri(work.hasThumbnail ? work.id : null)}
      cover={work}
      title={work.title}
      // Concert titles differ only in their last words.
      maxTitleLineCount={4}
      onPress={() => openWork(work, printingId)}
      {...rowProps}
    />
  );
}
