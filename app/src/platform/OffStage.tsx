/** A phone's navigator already takes the screens behind out of reach. */
export { Fragment as OffStage } from 'react';
