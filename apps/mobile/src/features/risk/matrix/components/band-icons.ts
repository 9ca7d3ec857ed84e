import { APPEARANCE_BY_VERDICT } from '../../../../components/verdict-appearance';

/** The bands share the icons of the weather verdicts, so that colour is never the only cue. */
export const ICON_BY_BAND = {
  acceptable: APPEARANCE_BY_VERDICT.go.icon,
  tolerable: APPEARANCE_BY_VERDICT.caution.icon,
  intolerable: APPEARANCE_BY_VERDICT.no_go.icon,
};
