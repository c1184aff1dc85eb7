import type { Refusal } from '../common';

export const CARE_REQUEST_STATUSES = ['submitted', 'assigned', 'in_progress', 'closed'] as const;
export type CareRequestStatus = (typeof CARE_REQUEST_STATUSES)[number];

/** An admin, or the professional who holds the request. */
export type CareRequestMover = 'admin' | 'professional';

const MOVES: Record<CareRequestMover, Partial<Record<CareRequestStatus, CareRequestStatus>>> = {
  // Whoever is given a request has yet to accept it, however far the last professional had got.
  admin: { submitted: 'assigned', assigned: 'assigned', in_progress: 'assigned' },
  professional: { assigned: 'in_progress', in_progress: 'closed' },
};

/** Each mover has at most one step from a status. */
export function nextCareRequestStatus(
  from: CareRequestStatus,
  by: CareRequestMover,
): CareRequestStatus | undefined {
  return MOVES[by][from];
}

function obstacle(from: CareRequestStatus, to: CareRequestStatus, by: CareRequestMover): string {
  if (from === 'closed') return 'This request is closed, and can no longer be changed.';
  if (to === 'submitted') return 'A request cannot be moved back to submitted.';
  if (to === 'assigned') return 'Only an admin can assign a request.';
  if (by === 'admin') return 'Only its professional can accept or close a request.';
  if (from === 'submitted') return 'This request has not been assigned yet.';
  return to === 'closed'
    ? 'Accept this request before closing it.'
    : 'This request has already been accepted.';
}

export function checkCareRequestMove(
  from: CareRequestStatus,
  to: CareRequestStatus,
  by: CareRequestMover,
): Refusal | null {
  if (nextCareRequestStatus(from, by) === to) return null;
  return { code: 'illegal_change', message: obstacle(from, to, by) };
}

/** The lists that staff work through. */
export const CARE_REQUEST_STAGES = {
  waiting: ['submitted'],
  active: ['assigned', 'in_progress'],
  closed: ['closed'],
} as const satisfies Record<string, CareRequestStatus[]>;
export type CareRequestStage = keyof typeof CARE_REQUEST_STAGES;
