import { INDEPENDENCE_NOTICE } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { HeroScreen } from '../../components/HeroScreen';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { PosterFan } from './PosterFan';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { endReason } = useSession();
  return (
    <HeroScreen
      header={<PosterFan />}
      footer={
        <>
          <Button
            label="Sign in with e-mail"
            onPress={() => navigation.navigate('SignInEmail')}
          />
          <AppText variant="caption" color="secondary" align="center">
            {INDEPENDENCE_NOTICE}
          </AppText>
        </>
      }>
      <View style={[layout.row, layout.centered, styles.brand]}>
        <BrandMark height={38} />
        <AppText role="heading" variant="figure">
          Foldline
        </AppText>
      </View>
      <AppText color="secondary" align="center" style={styles.tagline}>
        Photograph a poster. Learn what it is and what it is worth.
      </AppText>
      {endReason === 'expired' && (
        <Banner
          icon="lock"
          message="You were signed out. Sign in again to pick up where you left off. Nothing is lost."
        />
      )}
      {endReason === 'deleted' && (
        <Banner icon="circle-check" message="Your account has been deleted." />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: space.lg },
  tagline: { alignSelf: 'center', maxWidth: 300, fontSize: 18, lineHeight: 25 },
});
