import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { SampleDesign } from '../../samples';
import { useSwitches } from '../device/switches';

const CASE_LABELS = {
  with_image: '',
  text_only: 'By text',
  starter: 'Real film',
  absent: 'Unlisted',
};

export function SamplePhotos() {
  const { samplePhotoUrl } = useSwitches();
  const { data: samples } = useQuery({
    queryKey: ['samples'],
    queryFn: async () => (await axios.get<SampleDesign[]>('/dev/samples')).data,
  });
  return (
    <section>
      <h2>Sample photos</h2>
      <p>
        Choose one to hold in front of the camera, then tap Scan. The posters
        and their sales are invented. The real film and the unlisted posters
        have no sales.
      </p>
      <div className="photos">
        {samples?.map(({ slug, title, catalogEntry }) => {
          const url = `/dev/photos/${slug}.jpg`;
          const isSelected = url === samplePhotoUrl;
          return (
            <button
              key={slug}
              title={title}
              aria-pressed={isSelected}
              onClick={() =>
                useSwitches.setState({
                  samplePhotoUrl: isSelected ? null : url,
                })
              }>
              <img alt={title} src={url} loading="lazy" />
              <span>{CASE_LABELS[catalogEntry]}</span>
            </button>
          );
        })}
      </div>
    </section>
  );
}
