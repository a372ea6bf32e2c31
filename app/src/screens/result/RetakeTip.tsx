import type { PhotoProblem } from '@foldline/contract';
import { Banner } from '../../components/Banner';

const RETAKE_TIPS: Record<PhotoProblem, string> = {
  blurred:
    'The photo is blurred. For a surer result, hold still and take it again.',
  dark: 'The photo is dark. For a surer result, add light or use the flash.',
  glare:
    'Glare hides part of the poster. For a surer result, tilt the phone a little and take it again.',
};

export function RetakeTip({ problem }: { problem: PhotoProblem | null }) {
  return problem && <Banner icon="lightbulb" message={RETAKE_TIPS[problem]} />;
}
