/**
 * One way in which mood could carry over. Its variance is split three ways: a part that fades
 * within days, a drift that lasts for weeks, and the rest, which belongs to each day alone.
 */
export interface CarryOver {
  /** The day-to-day correlation of the fading part. */
  correlation: number;
  fadingShare: number;
  driftShare: number;
  /** How likely it is before her diary is read. */
  prior: number;
}

const DRIFT_CORRELATION = 0.97;

const CORRELATIONS = [0, 0.15, 0.3, 0.45, 0.6, 0.75];
const DRIFTS = [
  { share: 0, prior: 0.7 },
  { share: 0.15, prior: 0.2 },
  { share: 0.45, prior: 0.1 },
];
const DAILY_NOISE = [
  { share: 0.05, prior: 0.75 },
  { share: 0.4, prior: 0.25 },
];

export const CARRY_OVERS: readonly CarryOver[] = CORRELATIONS.flatMap(correlation =>
  DRIFTS.flatMap(drift =>
    DAILY_NOISE.map(noise => ({
      correlation,
      fadingShare: (1 - drift.share) * (1 - noise.share),
      driftShare: drift.share,
      prior: drift.prior * noise.prior,
    })),
  ),
);

export interface Whitener {
  /** Of the days' correlation matrix. */
  logDeterminant: number;
  /** Leaves of each value only what earlier days did not foretell, scaled to one variance. */
  whiten(values: readonly number[]): number[];
}

/**
 * A Kalman filter over the fading part and the drift. It costs one step a logged day, where the
 * correlation matrix would cost their cube, and a gap is simply a longer step.
 */
export function whitener(days: readonly number[], model: CarryOver): Whitener {
  const { correlation, fadingShare, driftShare } = model;
  let fadingVariance = fadingShare;
  let driftVariance = driftShare;
  let covariance = 0;
  let logDeterminant = 0;

  const steps = days.map((day, i) => {
    const gap = day - (days[i - 1] ?? day);
    const fade = correlation ** gap;
    const hold = DRIFT_CORRELATION ** gap;
    fadingVariance = fadingShare + fade * fade * (fadingVariance - fadingShare);
    driftVariance = driftShare + hold * hold * (driftVariance - driftShare);
    covariance *= fade * hold;

    const variance = fadingVariance + driftVariance + 2 * covariance + 1 - fadingShare - driftShare;
    const fadingGain = (fadingVariance + covariance) / variance;
    const driftGain = (driftVariance + covariance) / variance;
    fadingVariance -= fadingGain * fadingGain * variance;
    driftVariance -= driftGain * driftGain * variance;
    covariance -= fadingGain * driftGain * variance;
    logDeterminant += Math.log(variance);
    return { fade, hold, fadingGain, driftGain, deviation: Math.sqrt(variance) };
  });

  return {
    logDeterminant,
    whiten(values) {
      let fading = 0;
      let drift = 0;
      return steps.map((step, i) => {
        const surprise = (values[i] ?? 0) - fading * step.fade - drift * step.hold;
        fading = fading * step.fade + step.fadingGain * surprise;
        drift = drift * step.hold + step.driftGain * surprise;
        return surprise / step.deviation;
      });
    },
  };
}
