- between: [atazanavir, nelfinavir, rilpivirine, velpatasvir]
  and: [PROTON_PUMP_INHIBITORS]
  swallowed: [between]
  severity: major
  note: Without stomach acid the antiviral is poorly absorbed, so treatment can fail.
  advice: Speak to your specialist before taking any acid medicine.
  sources: [atazanavir, rilpivirine, ONC]

- between: [bosutinib, dasatinib, erlotinib, gefitinib, neratinib, nilotinib, pazopanib]
  and: [PROTON_PUMP_INHIBITORS]
  swallowed: [between]
  severity: major
  note: Without stomach acid the cancer medicine is poorly absorbed. Spacing the doses does not help.
  advice: Ask your cancer team for another heartburn treatment.
  sources: [dasatinib, erlotinib]

- between: [atazanavir, dasatinib, pazopanib]
  and: [H2_BLOCKERS]
  swallowed: [between]
  severity: major
  note: With less stomach acid, too little may be absorbed for the treatment to work.
  advice: Speak to your specialist before taking any acid medicine.
  sources: [dasatinib, atazanavir]

- between:
    - atazanavir
    - bosutinib
    - cefpodoxime
    - cefuroxime
    - dasatinib
    - erlotinib
    - fosamprenavir
    - gefitinib
    - itraconazole
    - ketoconazole
    - ledipasvir
    - nilotinib
    - posaconazole
    - rilpivirine
    - velpatasvir
    - pazopanib
  and: [PROTON_PUMP_INHIBITORS, H2_BLOCKERS, ANTACIDS]
  swallowed: [between]
  severity: moderate
  note: Less is absorbed when stomach acid is lowered.
  advice: Ask a pharmacist how to time the doses, or for an alternative.
  sources: [ketoconazole, rilpivirine, cefuroxime]

- between: [HIV_INTEGRASE_INHIBITORS]
  and: [BINDING_MINERALS]
  except: [sodium bicarbonate]
  swallowed: [between, and]
  severity: major
  note: Minerals bind the HIV medicine in the gut, and too little may be absorbed to control the virus.
  advice: Ask your HIV pharmacist how to space them before taking both.
  sources: [dolutegravir, raltegravir]

- between: [QUINOLONES, TETRACYCLINES]
  and: [BINDING_MINERALS, bismuth subsalicylate, lanthanum, sevelamer]
  swallowed: [between, and]
  severity: moderate
  note: Minerals bind the antibiotic in the gut, so the infection may not clear.
  advice: Take them several hours apart. A pharmacist can give the exact gap.
  sources: [ciprofloxacin, doxycycline]

- between: [THYROID_HORMONES]
  and: [BINDING_MINERALS, orlistat, lanthanum, sevelamer]
  swallowed: [between, and]
  severity: moderate
  note: Less thyroid hormone is absorbed when they are taken together.
  advice: Take them at least four hours apart.
  sources: [levothyroxine]

- between: [ORAL_BISPHOSPHONATES]
  and: [BINDING_MINERALS]
  swallowed: [between, and]
  severity: moderate
  note: Minerals stop the bone medicine from being absorbed.
  advice: Take the bone tablet on waking with plain water, and the other later in the day.
  sources: [alendronate]

- between: [IRON_SALTS]
  and: [cefdinir, entacapone, levodopa, methyldopa]
  swallowed: [between, and]
  severity: moderate
  note: Iron binds the other medicine, so less of it is absorbed.
  advice: Take them at least two hours apart.
  sources: [cefdinir, levodopa, methyldopa]

- between: [eltrombopag, penicillamine, baloxavir marboxil]
  and: [BINDING_MINERALS]
  swallowed: [between, and]
  severity: moderate
  note: Minerals bind this medicine in the gut, so much less is absorbed.
  advice: Ask a pharmacist how many hours to leave between them.
  sources: [eltrombopag]

- between: [IRON_SALTS]
  and: [ANTACIDS, CALCIUM_SALTS, PROTON_PUMP_INHIBITORS, H2_BLOCKERS, zinc sulfate]
  swallowed: [between]
  severity: minor
  note: Somewhat less iron is absorbed.
  advice: Take iron at another time of day, and mention it if your blood count is slow to rise.
  sources: [omeprazole, INFERRED]

- between: [vitamin b12]
  and: [PROTON_PUMP_INHIBITORS, metformin]
  severity: minor
  note: Long use of this medicine lowers the vitamin B12 that you absorb.
  advice: Taking both is fine. Your prescriber may check your level now and then.
  sources: [metformin, omeprazole]

- between: [aluminum hydroxide, magnesium hydroxide]
  and:
    - azithromycin
    - bisacodyl
    - chloroquine
    - ethambutol
    - fexofenadine
    - gabapentin
    - hydroxychloroquine
    - nitrofurantoin
    - riociguat
    - rosuvastatin
    - sotalol
  swallowed: [between, and]
  severity: minor
  note: The antacid can interfere with how the other medicine is absorbed.
  advice: Take them at least two hours apart, or four for a malaria medicine.
  sources: [gabapentin, rosuvastatin, chloroquine]

- between: [BILE_ACID_BINDERS]
  and:
    - THYROID_HORMONES
    - POTASSIUM_LOSING_DIURETICS
    - SULFONYLUREAS
    - FIBRATES
    - STATINS
    - VITAMIN_D
    - amiodarone
    - digoxin
    - ezetimibe
    - leflunomide
    - raloxifene
    - ursodeoxycholate
    - valproate
    - warfarin
    - teriflunomide
  swallowed: [and]
  severity: moderate
  note: The binder traps other medicines in the gut.
  advice: Take the other medicine at least four hours before it.
  sources: [colesevelam, cholestyramine resin]

- between: [orlistat]
  and: [cyclosporine]
  swallowed: [and]
  severity: major
  note: Much less cyclosporine is absorbed, and a transplant can be rejected.
  advice: Speak to your specialist before taking orlistat.
  sources: [orlistat]

- between: [orlistat]
  and: [VITAMIN_D, HIV_PROTEASE_INHIBITORS, amiodarone, efavirenz, tenofovir disoproxil, vitamin a, vitamin k1]
  swallowed: [and]
  severity: moderate
  note: Orlistat can reduce how much is absorbed.
  advice: Ask a pharmacist before taking both. Vitamins are best taken at bedtime.
  sources: [orlistat]

- between: [psyllium]
  and: [THYROID_HORMONES, LITHIUM, carbamazepine, digoxin]
  swallowed: [and]
  severity: minor
  note: Fibre can reduce how much is absorbed.
  advice: Take them at least two hours apart.
  sources: [INFERRED]

- between: [calcitriol]
  and: [aluminum hydroxide, magnesium hydroxide, magnesium oxide]
  severity: moderate
  note: Magnesium or aluminium can build up in people with kidney failure.
  advice: Ask your kidney team before using an antacid or laxative.
  sources: [calcitriol]

- between: [misoprostol]
  and: [magnesium hydroxide, magnesium oxide]
  severity: minor
  note: Magnesium makes misoprostol's diarrhoea worse.
  advice: Ask a pharmacist for an antacid without magnesium.
  sources: [INFERRED]

- between: [colesevelam]
  and: [cyclosporine, PHENYTOINS, olmesartan]
  swallowed: [and]
  severity: moderate
  note: Colesevelam can trap the other medicine in the gut.
  advice: Take the other medicine at least four hours earlier.
  sources: [colesevelam]

- between: [quinapril]
  and: [TETRACYCLINES, QUINOLONES]
  swallowed: [between, and]
  severity: moderate
  note: The magnesium in quinapril tablets can reduce how much antibiotic is absorbed.
  advice: Ask a pharmacist how far apart to take them.
  sources: [INFERRED]

- between: [BILE_ACID_BINDERS]
  and: [MYCOPHENOLATES, deferasirox]
  severity: major
  note: The binder removes the other medicine from the gut even hours after a dose, so treatment can fail.
  advice: Ask your specialist for an alternative, as spacing them apart is not enough.
  sources: [mycophenolic acid, deferasirox]

- between: [octreotide]
  and: [cyclosporine]
  swallowed: [and]
  severity: major
  note: Less cyclosporine is absorbed, which has led to transplant rejection.
  advice: Ask your transplant team to check the level when octreotide starts or ends.
  sources: [octreotide]

- between: [fosfomycin]
  and: [metoclopramide]
  swallowed: [between]
  severity: moderate
  note: The antibiotic is hurried through the gut, and less reaches the urine.
  advice: Ask a pharmacist about another anti-sickness medicine for that day.
  sources: [fosfomycin]

- between: [sodium polystyrene sulfonate]
  and: [LITHIUM, THYROID_HORMONES, PHENYTOINS, amlodipine, amoxicillin, digoxin, furosemide, metoprolol, warfarin]
  swallowed: [and]
  severity: moderate
  note: The resin can trap the other medicine in the gut.
  advice: Take them at least three hours apart.
  sources: [sodium polystyrene sulfonate]

- between: [sodium polystyrene sulfonate]
  and: [ANTACIDS]
  severity: major
  note: Together they can make the blood too alkaline or block the bowel.
  advice: Ask your kidney team before taking any antacid or magnesium laxative.
  sources: [sodium polystyrene sulfonate]

- between: [phenytoin]
  and: [ANTACIDS, sucralfate]
  swallowed: [between, and]
  severity: moderate
  note: Less phenytoin is absorbed, so seizures may return.
  advice: Take them at different times of day, and ask whether the level should be checked.
  sources: [phenytoin]

- between: [CONTRACEPTIVE_HORMONES]
  and: [colesevelam, tirzepatide]
  swallowed: [between]
  severity: moderate
  note: Less of the pill may be absorbed, which makes it less reliable.
  advice: Ask your prescriber about timing, or about a method that is not swallowed. Use condoms until then.
  sources: [colesevelam, tirzepatide]

- between: [deferasirox]
  and: [aluminum hydroxide]
  severity: major
  note: Deferasirox can bind aluminium as well as iron, and its label rules the pair out.
  advice: Ask a pharmacist for a heartburn remedy without aluminium.
  sources: [deferasirox]

- between: [sevelamer]
  and: [CALCINEURIN_INHIBITORS]
  swallowed: [and]
  severity: moderate
  note: The binder may lower the level of the immune medicine.
  advice: Ask your specialist how far apart to take them.
  sources: [sevelamer]
