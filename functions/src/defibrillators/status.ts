import { readBoolean, type GeodaeRow } from './columns';

/** Why the register's own flags rule a device out, if they do. */
export function statusProblem(row: GeodaeRow): string | undefined {
  // Any other state, a new one included, may mean that the device isn't there.
  if (!/^(en\s+fonctionnement|inconnu|)$/i.test(row('c_etat_fonct'))) return 'out of service';
  if (/supprimer/i.test(row('c_etat'))) return 'marked for deletion';
  if (/doute/i.test(row('c_etat_valid'))) return 'marked as doubtful';
  if (readBoolean(row('c_doublon'))) return 'duplicate';
  if (readBoolean(row('c_dae_mobile'))) return 'mobile';
  return undefined;
}
