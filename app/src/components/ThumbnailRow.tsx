import type { CoverSubject } from '@foldline/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThumbnailUri } from '../hooks/useImages';
import { layout } from '../styles/layout';
import { space } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PosterFrame } from './PosterImage';
import { Touchable } from './Touchable';

interface ThumbnailRowProps {
  uri: string | null;
  /** Drawn while `uri` is null. */
  cover?: CoverSubject;
  title: string;
  maxTitleLineCount?: number;
  subtitle: string;
  onPress: () => void;
  /** Ends the row. Defaults to a chevron. */
  children?: ReactNode;
}

export function ThumbnailRow({
  uri,
  cover,
  title,
  maxTitleLineCount = 2,
  subtitle,
  onPress,
  children,
}: ThumbnailRowProps) {
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      <PosterFrame uri={uri} cover={cover} width={40} />
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={maxTitleLineCount}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {children ?? <Icon name="chevron-right" size={12} color="secondary" />}
    </Touchable>
  );
}

/** A row with the thumbnail of one of the user's photos, or `cover` without one. */
export function PosterRow({
  imageKey,
  cover,
  ...rowProps
}: Omit<ThumbnailRowProps, 'uri'> & { imageKey: string | null }) {
  return (
    <ThumbnailRow
      uri={useThumbnailUri(imageKey)}
      cover={imageKey ? undefined : cover}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
