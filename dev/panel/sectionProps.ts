import type { PreviewControls, PreviewStatus } from '../preview/previewControls';

export interface SectionProps {
  controls: PreviewControls;
  status: PreviewStatus;
}
