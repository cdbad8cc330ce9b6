STRONG_SEDATIVES: [BENZODIAZEPINES, SLEEPING_TABLETS, BARBITURATES, meprobamate]

SEDATIVES:
  - STRONG_SEDATIVES
  - ANTIPSYCHOTICS
  - GABAPENTINOIDS
  - MUSCLE_RELAXANTS
  - SEDATING_ANTIHISTAMINES
  - TRICYCLICS
  - clonidine
  - guanfacine
  - mirtazapine
  - nefazodone
  - trazodone

ANTICHOLINERGICS:
  - BLADDER_ANTIMUSCARINICS
  - OTHER_ANTIMUSCARINICS
  - SEDATING_ANTIHISTAMINES
  - TRICYCLICS
  - PHENOTHIAZINES
  - amantadine
  - clozapine
  - cyclobenzaprine
  - disopyramide
  - loxapine
  - olanzapine
  - orphenadrine
  - quetiapine

BLOOD_PRESSURE_MEDICINES:
  - RENIN_ANGIOTENSIN_BLOCKERS
  - BETA_BLOCKERS
  - DIHYDROPYRIDINES
  - RATE_SLOWING_CALCIUM_BLOCKERS
  - POTASSIUM_LOSING_DIURETICS
  - clonidine
  - hydralazine
  - methyldopa
  - minoxidil

GLUCOSE_LOWERERS: [INSULINS, INSULIN_RELEASERS]

KIDNEY_TOXINS:
  - AMINOGLYCOSIDES
  - CALCINEURIN_INHIBITORS
  - amphotericin b
  - cidofovir
  - cisplatin
  - colistin
  - foscarnet
  - pentamidine
  - polymyxin b
  - vancomycin

IODINE_CONTRAST: [iohexol, iodixanol, iopamidol, iopromide, ioversol]

MARROW_SUPPRESSANTS:
  - CYP3A4_CHEMOTHERAPY
  - FLUOROPYRIMIDINES
  - THIOPURINES
  - busulfan
  - carboplatin
  - cisplatin
  - cladribine
  - cyclophosphamide
  - hydroxyurea
  - methotrexate
  - pralatrexate
  - oxaliplatin
  - pemetrexed

STRONG_IMMUNOSUPPRESSANTS:
  - CALCINEURIN_INHIBITORS
  - MTOR_INHIBITORS
  - MYCOPHENOLATES
  - THIOPURINES
  - cladribine
  - cyclophosphamide

BINDING_MINERALS:
  - ANTACIDS
  - CALCIUM_SALTS
  - IRON_SALTS
  - magnesium
  - magnesium citrate
  - sucralfate
  - zinc gluconate
  - zinc sulfate

OXYBATES: [oxybate, sodium oxybate]

# "Same ingredient twice" is major for these, and moderate for the rest.
DANGEROUS_WHEN_DOUBLED:
  - acetaminophen
  - aspirin
  - NSAIDS
  - OPIOIDS
  - STRONG_SEDATIVES
  - SEDATING_ANTIHISTAMINES
  - ANTICOAGULANTS
  - ANTIARRHYTHMICS
  - HEART_SLOWERS
  - GLUCOSE_LOWERERS
  - LITHIUM
  - MAO_INHIBITORS
  - SEROTONIN_REUPTAKE_INHIBITORS
  - TRICYCLICS
  - PHENYTOINS
  - THEOPHYLLINES
  - MARROW_SUPPRESSANTS
  - STRONG_IMMUNOSUPPRESSANTS
  - bupropion
  - carbamazepine
  - clozapine
  - colchicine
