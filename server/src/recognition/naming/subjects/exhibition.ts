import { compact } from 'es-toolkit';
import { findPhrase } from './eventDetails';
import { findLeads, type SubjectRules } from './titlePart';

const GALLERY_WORD =
  /museum|\bmus[eé][eo]\b|galler[yi]|galerie|kunst|institute|fondation/;

/** "Joan Miró, Galerie Maeght". */
export const EXHIBITION_RULES: SubjectRules = {
  listLeads: (poster, headline) => findLeads(poster, headline, 'artists'),
  listDetails: poster => compact([findPhrase(poster, GALLERY_WORD)]),
};
