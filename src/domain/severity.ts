import { SEVERITY_BANDS, type SeverityBand } from '../constants/labels';
import { SEVERITY } from '../constants/limits';
import { clamp } from '../utils/numbers';

export function bandOf(severity: number): SeverityBand {
  if (severity >= SEVERITY_BANDS.severe.from) return 'severe';
  return severity >= SEVERITY_BANDS.moderate.from ? 'moderate' : 'mild';
}

export function clampSeverity(severity: number): number {
  return clamp(Math.round(severity), SEVERITY.min, SEVERITY.max);
}
