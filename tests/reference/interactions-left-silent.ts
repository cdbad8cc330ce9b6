// The pairs that a source names and our rules leave out on purpose, by reason.

export const LEFT_SILENT_FROM_NDF_RT = {
  'Artemether comes only with lumefantrine, which carries the warning': [
    'artemether|bedaquiline',
    'artemether|citalopram',
    'artemether|dofetilide',
    'artemether|pasireotide',
  ],
  "Entacapone's label allows the pair": ['entacapone|selegiline'],
  'NDF-RT gives no reason, and we know of no mechanism strong enough to matter': [
    'amiodarone|clotrimazole',
    'amiodarone|isradipine',
    'avanafil|lomitapide',
    'cidofovir|rifampin',
    'cisplatin|darunavir',
    'citalopram|somatropin',
    'cobicistat|rilpivirine',
    'linaclotide|pramlintide',
    'mifepristone|sitagliptin',
  ],
};

export const LEFT_SILENT_FROM_LABELS = {
  'They are given together against H. pylori': [
    'amoxicillin|esomeprazole',
    'amoxicillin|lansoprazole',
    'amoxicillin|omeprazole',
    'amoxicillin|rabeprazole',
    'clarithromycin|esomeprazole',
    'clarithromycin|lansoprazole',
    'clarithromycin|omeprazole',
    'clarithromycin|rabeprazole',
  ],
  'They are given together as hormone therapy': [
    'estradiol (vaginal)|medroxyprogesterone',
    'estradiol|medroxyprogesterone',
    'estrogens, conjugated (usp)|medroxyprogesterone',
  ],
  "One prevents, treats or tests for the other's side effect": [
    'arsenic trioxide|thiamine',
    'atropine|irinotecan',
    'carboplatin|epinephrine',
    'cisplatin|epinephrine',
    'dexamethasone|docetaxel',
    'diphenhydramine|paclitaxel',
    'irinotecan|loperamide',
    'naloxone|naltrexone',
  ],
  'The label means an allergy to one, which is checked as an allergy': ['carboplatin|cisplatin'],
  "The label means the body's own hormone": ['finasteride|testosterone', 'medroxyprogesterone|progesterone'],
  'The label means ethinyl estradiol, which has a rule': ['cobicistat|estradiol'],
};
