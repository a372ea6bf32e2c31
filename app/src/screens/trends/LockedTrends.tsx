import { AppText } from '../../components/AppText';
import { HeroScreen } from '../../components/HeroScreen';
import { LockedPreview } from '../../components/trend/LockedPreview';
import { LockedRanking } from '../../components/trend/LockedRanking';

export function LockedTrends() {
  return (
    <HeroScreen
      header={
        <>
          <AppText role="heading" variant="title">
            Trends
          </AppText>
          <AppText>Which of your posters are on the move?</AppText>
        </>
      }>
      <LockedPreview message="See your total over 30 and 90 days, and every poster ranked by its price change." />
      <LockedRanking rowCount={5} />
    </HeroScreen>
  );
}
