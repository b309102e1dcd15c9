import { CARER_SAMPLE } from './carerSample';
import { FAMILY_SAMPLE } from './familySample';

export const SAMPLES = { family: FAMILY_SAMPLE, carer: CARER_SAMPLE } as const;

export type SampleName = keyof typeof SAMPLES;
