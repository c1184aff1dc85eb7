import tCdf from '@stdlib/stats-base-dists-t-cdf';
import { CholeskyDecomposition } from 'ml-matrix';
import { sum } from 'simple-statistics';
import { CARRY_OVERS, whitener } from './carryOver';
import type { MoodDay } from './days';

/** One number for each logged day. */
export type Column = readonly number[];

/** Keeps the fit defined when columns repeat each other; a repeated column then explains nothing. */
const RIDGE = 1e-6;

/** Moods are whole numbers, so even a perfect fit leaves this much unexplained. */
const LEAST_RESIDUAL = 0.25;

function dot(a: Column, b: Column): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += (a[i] ?? 0) * (b[i] ?? 0);
  return total;
}

/** Least squares of the last column on the others, with the t statistic of the last but one. */
function fit(columns: readonly Column[]): { t: number; freedom: number; logLikelihood: number } {
  const mood = columns.length - 1;
  const products = columns.map((a, i) =>
    columns.map((b, j) => dot(a, b) + (i !== j ? 0 : i === mood ? LEAST_RESIDUAL : RIDGE)),
  );
  const factor = new CholeskyDecomposition(products).lowerTriangularMatrix;
  const freedom = (columns[mood]?.length ?? 0) - mood;
  const residual = factor.get(mood, mood);
  return {
    t: (factor.get(mood, mood - 1) / residual) * Math.sqrt(freedom),
    freedom,
    logLikelihood: -freedom * Math.log(residual) - sum(factor.diag().slice(0, mood).map(Math.log)),
  };
}

/**
 * The chance that mood is not in truth lower on a column's days, given the other columns.
 *
 * Generalised least squares is right only if the carry-over is known, and a diary cannot pin it
 * down. So every carry-over is fitted, and their t-tests are averaged by restricted likelihood.
 */
export function doubtOfDip(
  days: readonly MoodDay[],
): (tested: Column, given: readonly Column[]) => number {
  const dayNumbers = days.map(({ day }) => day);
  const moods = days.map(({ mood }) => mood);
  const models = CARRY_OVERS.map(model => {
    const { logDeterminant, whiten } = whitener(dayNumbers, model);
    const logPrior = Math.log(model.prior) - logDeterminant / 2;
    return { logPrior, whiten, level: whiten(moods.map(() => 1)), moods: whiten(moods) };
  });

  return (tested, given) => {
    const fits = models.map(model => {
      const columns = [model.level, ...[...given, tested].map(model.whiten), model.moods];
      const { t, freedom, logLikelihood } = fit(columns);
      return { tail: tCdf(t, freedom), logWeight: model.logPrior + logLikelihood };
    });
    const best = Math.max(...fits.map(({ logWeight }) => logWeight));
    const weights = fits.map(({ logWeight }) => Math.exp(logWeight - best));
    return (
      dot(
        weights,
        fits.map(({ tail }) => tail),
      ) / sum(weights)
    );
  };
}
