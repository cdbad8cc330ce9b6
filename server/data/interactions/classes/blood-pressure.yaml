ACE_INHIBITORS:
  - lisinopril
  - ramipril
  - enalapril
  - benazepril
  - captopril
  - fosinopril
  - moexipril
  - perindopril
  - quinapril
  - trandolapril

ANGIOTENSIN_BLOCKERS: [losartan, valsartan, candesartan, irbesartan, olmesartan, telmisartan, azilsartan, eprosartan]

RENIN_ANGIOTENSIN_BLOCKERS: [ACE_INHIBITORS, ANGIOTENSIN_BLOCKERS, aliskiren]

SELECTIVE_BETA_BLOCKERS: [metoprolol, atenolol, bisoprolol, acebutolol, betaxolol, esmolol, nebivolol]

NONSELECTIVE_BETA_BLOCKERS:
  - propranolol
  - carvedilol
  - labetalol
  - carteolol
  - levobunolol
  - nadolol
  - pindolol
  - sotalol
  - timolol

BETA_BLOCKERS: [SELECTIVE_BETA_BLOCKERS, NONSELECTIVE_BETA_BLOCKERS]

DIHYDROPYRIDINES: [amlodipine, nifedipine, felodipine, isradipine, levamlodipine, nicardipine, nimodipine, nisoldipine]

RATE_SLOWING_CALCIUM_BLOCKERS: [diltiazem, verapamil]

THIAZIDES: [hydrochlorothiazide, chlorthalidone, indapamide, bendroflumethiazide, chlorothiazide, metolazone]

LOOP_DIURETICS: [furosemide, bumetanide, torsemide, ethacrynate, ethacrynic acid]

POTASSIUM_LOSING_DIURETICS: [THIAZIDES, LOOP_DIURETICS]

POTASSIUM_SPARING_DIURETICS: [spironolactone, eplerenone, amiloride, triamterene, finerenone]

ALPHA_BLOCKERS: [tamsulosin, doxazosin, alfuzosin, prazosin, silodosin, terazosin]

CENTRAL_ALPHA_AGONISTS: [clonidine, guanfacine, methyldopa, lofexidine, tizanidine]
