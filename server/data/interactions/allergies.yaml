# Health profiles store these keys, so a key never changes. The commonest allergies come first.

- key: penicillins
  name: Penicillins
  otherNames: [penicillin, PCN, beta-lactams]
  members: [PENICILLINS]
  related:
    - members: [cephalexin, cefaclor, cefadroxil, cefprozil]
      severity: major
      note: This cephalosporin is built much like amoxicillin, and can set off a penicillin allergy.
    - members: [CEPHALOSPORINS, CARBAPENEMS]
      severity: moderate
      note: It is a distant relative of penicillin. Most people with that allergy can take it, but a few react.

- key: sulfonamides
  name: Sulfa antibiotics
  otherNames: [sulfa, sulpha, sulfa drugs, sulfonamides, sulphonamides, sulfonamide]
  members: [sulfamethoxazole, sulfasalazine, sulfadiazine, silver sulfadiazine, sulfacetamide]
  related:
    - members: [acetazolamide, celecoxib, dapsone, darunavir, fosamprenavir, tipranavir, zonisamide, methazolamide]
      severity: moderate
      note: It is chemically related to sulfa antibiotics, and some people react to both.
    - members: [THIAZIDES, SULFONYLUREAS, bumetanide, dorzolamide, furosemide, torsemide]
      severity: minor
      note: It shares a small part of its structure with sulfa antibiotics. Reactions to both are uncommon.

- key: nsaids
  name: Aspirin and anti-inflammatories
  otherNames: [NSAIDs, NSAID, anti-inflammatories, salicylates]
  members: [aspirin, NSAIDS]
  related:
    - members: [balsalazide, bismuth subsalicylate, mesalamine, olsalazine, salicylic acid, sulfasalazine]
      severity: moderate
      note: It is a salicylate, like aspirin, and may cause the same reaction.

- key: cephalosporins
  name: Cephalosporins
  otherNames: [cephalosporin]
  members: [CEPHALOSPORINS]
  related:
    - members: [PENICILLINS, CARBAPENEMS]
      severity: moderate
      note: It is related to the cephalosporins, and some people react to both.

- key: opioids
  name: Opioids
  otherNames: [opiates, narcotics]
  members: [OPIOIDS]
  betweenMembers: moderate

- key: macrolides
  name: Macrolide antibiotics
  otherNames: [macrolides]
  members: [MACROLIDES]

- key: quinolones
  name: Quinolone antibiotics
  otherNames: [quinolones, fluoroquinolones]
  members: [QUINOLONES]

- key: tetracyclines
  name: Tetracyclines
  members: [TETRACYCLINES, tigecycline]

- key: aminoglycosides
  name: Aminoglycosides
  members: [AMINOGLYCOSIDES]

- key: carbapenems
  name: Carbapenems
  members: [CARBAPENEMS]
  related:
    - members: [PENICILLINS, CEPHALOSPORINS]
      severity: moderate
      note: It is related to the carbapenems, and some people react to both.

- key: nitroimidazoles
  name: Nitroimidazoles
  members: [metronidazole, tinidazole, secnidazole]

- key: rifamycins
  name: Rifamycins
  members: [RIFAMYCINS, rifaximin]

- key: azoles
  name: Azole antifungals
  otherNames: [azoles]
  members: [AZOLE_ANTIFUNGALS, clotrimazole, econazole, miconazole]
  betweenMembers: moderate

- key: herpes-antivirals
  name: Herpes antivirals
  members: [acyclovir, valacyclovir, famciclovir, ganciclovir, valganciclovir]

- key: ace-inhibitors
  name: ACE inhibitors
  otherNames: [ACE inhibitor]
  members: [ACE_INHIBITORS]
  related:
    - members: [sacubitril]
      severity: major
      note: It must not be taken by anyone whose face or throat has swollen on an ACE inhibitor.
    - members: [ANGIOTENSIN_BLOCKERS, aliskiren]
      severity: moderate
      note: It often replaces an ACE inhibitor, but a few people who had swelling get it again.

- key: angiotensin-blockers
  name: Angiotensin receptor blockers
  otherNames: [ARBs, sartans]
  members: [ANGIOTENSIN_BLOCKERS]

- key: beta-blockers
  name: Beta blockers
  members: [BETA_BLOCKERS]

- key: dihydropyridines
  name: Calcium channel blockers
  members: [DIHYDROPYRIDINES, RATE_SLOWING_CALCIUM_BLOCKERS]
  betweenMembers: moderate

- key: thiazides
  name: Thiazide diuretics
  otherNames: [thiazides]
  members: [THIAZIDES]

- key: statins
  name: Statins
  otherNames: [statin]
  members: [STATINS]
  betweenMembers: moderate

- key: heparins
  name: Heparins
  members: [HEPARINS]

- key: thienopyridines
  name: Thienopyridines
  members: [clopidogrel, prasugrel, ticlopidine]

- key: aromatic-antiseizure
  name: Aromatic seizure medicines
  otherNames: [anticonvulsants]
  members: [carbamazepine, PHENYTOINS, oxcarbazepine, eslicarbazepine, phenobarbital, primidone]
  related:
    - members: [lamotrigine]
      severity: moderate
      note: A rash on lamotrigine is likelier after a rash on another seizure medicine.

- key: barbiturates
  name: Barbiturates
  members: [BARBITURATES]

- key: benzodiazepines
  name: Benzodiazepines
  members: [BENZODIAZEPINES]

- key: phenothiazines
  name: Phenothiazines
  members: [PHENOTHIAZINES, promethazine]

- key: tricyclics
  name: Tricyclic antidepressants
  otherNames: [tricyclics]
  members: [TRICYCLICS]
  related:
    - members: [carbamazepine, cyclobenzaprine]
      severity: moderate
      note: It is built much like the tricyclic antidepressants, and may cause the same reaction.

- key: serotonin-reuptake-inhibitors
  name: SSRI and SNRI antidepressants
  otherNames: [SSRIs, SNRIs]
  members: [SEROTONIN_REUPTAKE_INHIBITORS]
  betweenMembers: moderate

- key: amphetamines
  name: Amphetamines
  members: [AMPHETAMINES]

- key: triptans
  name: Triptans
  members: [TRIPTANS]
  betweenMembers: moderate

- key: piperazine-antihistamines
  name: Piperazine antihistamines
  members: [cetirizine, levocetirizine, hydroxyzine]

- key: xanthines
  name: Xanthines
  members: [THEOPHYLLINES, pentoxifylline]

- key: proton-pump-inhibitors
  name: Proton pump inhibitors
  otherNames: [PPIs]
  members: [PROTON_PUMP_INHIBITORS]

- key: corticosteroids
  name: Corticosteroids
  otherNames: [steroids]
  members: [CORTICOSTEROIDS, INHALED_STEROIDS, clobetasol, fludrocortisone]
  betweenMembers: moderate

- key: sulfonylureas
  name: Sulfonylureas
  members: [SULFONYLUREAS]

- key: antithyroid
  name: Antithyroid medicines
  members: [ANTITHYROID_MEDICINES]

- key: thiopurines
  name: Thiopurines
  members: [THIOPURINES]

- key: quinolines
  name: Quinoline antimalarials
  members: [hydroxychloroquine, chloroquine, quinine, mefloquine, quinidine]

- key: amide-anaesthetics
  name: Amide local anaesthetics
  members: [lidocaine, bupivacaine, prilocaine, articaine, mepivacaine, ropivacaine]

- key: ester-anaesthetics
  name: Ester local anaesthetics
  members: [benzocaine, tetracaine, procaine, chloroprocaine, benzonatate]

- key: iodine-contrast
  name: Iodine contrast dye
  otherNames: [contrast, contrast dye, X-ray dye]
  members: [IODINE_CONTRAST]

- key: neuromuscular-blockers
  name: Muscle relaxants used in anaesthesia
  otherNames: [neuromuscular blockers]
  members: [NEUROMUSCULAR_BLOCKERS]

- key: platinum-chemotherapy
  name: Platinum chemotherapy
  members: [carboplatin, cisplatin, oxaliplatin]

- key: taxanes
  name: Taxanes
  members: [paclitaxel, docetaxel, cabazitaxel]
