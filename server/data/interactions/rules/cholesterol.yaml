- between: [simvastatin, lovastatin]
  and: [STRONG_3A4_INHIBITORS, erythromycin, danazol]
  severity: major
  note: The statin can build up many times over, breaking down muscle and damaging the kidneys.
  advice: Speak to your prescriber before taking both, as the statin is usually paused or changed. Muscle pain with dark urine is urgent.
  sources: [simvastatin, ONC]

- between: [simvastatin, lovastatin]
  and: [MODERATE_3A4_INHIBITORS, amiodarone, lomitapide, ranolazine]
  severity: major
  note: The statin builds up, which can cause serious muscle damage.
  advice: Ask your prescriber about a lower dose or another statin. Report muscle pain or weakness.
  sources: [simvastatin, ONC]

- between: [simvastatin, lovastatin]
  and: [amlodipine, levamlodipine, bempedoic acid, ciprofloxacin, tacrolimus, ticagrelor]
  severity: moderate
  note: Statin levels rise, and with them the risk of muscle damage.
  advice: Ask a pharmacist whether your statin dose is within the limit for this pair. Report muscle pain.
  sources: [simvastatin, ticagrelor]

- between: [atorvastatin]
  and: [STRONG_3A4_INHIBITORS, erythromycin, fluconazole, letermovir]
  severity: major
  note: Atorvastatin builds up, which can cause serious muscle damage.
  advice: Ask your prescriber whether to lower or pause it. Report muscle pain or dark urine.
  sources: [atorvastatin]

- between: [atorvastatin]
  and: [MODERATE_3A4_INHIBITORS, amiodarone, ranolazine]
  severity: moderate
  note: Atorvastatin levels rise somewhat.
  advice: Report muscle pain or weakness that you cannot explain.
  sources: [atorvastatin, FDA]

- between: [STATINS]
  and: [cyclosporine, gemfibrozil, glecaprevir, voxilaprevir, fusidic acid]
  severity: major
  note: The liver takes up less of the statin, so it builds up in the blood and can break down muscle.
  advice: Speak to your prescriber before taking both. Muscle pain with dark urine is urgent.
  sources: [atorvastatin, rosuvastatin, gemfibrozil]

- between: [rosuvastatin]
  and: [atazanavir, lopinavir, BOOSTERS, darolutamide, leflunomide, regorafenib, teriflunomide, velpatasvir]
  severity: major
  note: Rosuvastatin can build up severalfold and damage muscle.
  advice: Ask your prescriber about the lower dose limit for this pair.
  sources: [rosuvastatin]

- between: [rosuvastatin]
  and: [clopidogrel, darunavir, eltrombopag, febuxostat, itraconazole, ticagrelor, tipranavir]
  severity: moderate
  note: Rosuvastatin levels can rise.
  advice: Ask whether your dose is right, and report muscle pain.
  sources: [rosuvastatin, FDA]

- between: [pravastatin, pitavastatin]
  and: [clarithromycin, erythromycin]
  severity: major
  note: Statin levels can double or more, which can damage muscle.
  advice: Ask your prescriber about the lower dose limit for this pair.
  sources: [pravastatin, pitavastatin, NDF-RT]

- between: [pravastatin, pitavastatin, fluvastatin]
  and: [darunavir, rifampin]
  severity: moderate
  note: Statin levels can change.
  advice: Ask whether your dose is right, and report muscle pain.
  sources: [pitavastatin, darunavir]

- between: [STATINS, FIBRATES]
  and: [colchicine]
  severity: major
  note: Both can injure muscle, and together have caused severe muscle breakdown, mostly when the kidneys are weak.
  advice: Check that your prescriber knows of both. Report muscle pain, weakness or dark urine promptly.
  sources: [colchicine, atorvastatin]

- between: [STATINS]
  and: [fenofibrate, fenofibric acid]
  severity: major
  note: Both can injure muscle, and together occasionally cause severe muscle breakdown.
  advice: They are sometimes paired on purpose. Report muscle pain, weakness or dark urine promptly.
  sources: [fenofibrate, simvastatin]

- between: [simvastatin, lovastatin]
  and: [niacin]
  severity: major
  note: At the high doses used for cholesterol, niacin makes serious muscle damage likelier. The amount in a multivitamin does not.
  advice: Ask your prescriber before taking both, and report muscle pain.
  sources: [simvastatin]

- between: [STATINS]
  and: [daptomycin, ledipasvir, niacin, velpatasvir, letermovir]
  severity: moderate
  note: Muscle damage is somewhat likelier.
  advice: Report muscle pain or weakness that you cannot explain.
  sources: [simvastatin, velpatasvir, letermovir]

- between: [ezetimibe]
  and: [FIBRATES, cyclosporine]
  severity: moderate
  note: Ezetimibe levels rise, and with a fibrate gallstones are likelier.
  advice: Check that your prescriber knows of both, and report pain under the right ribs.
  sources: [ezetimibe]

- between: [lomitapide]
  and: [CYP3A4_INHIBITORS, ciprofloxacin]
  severity: major
  note: Lomitapide builds up many times over and can damage the liver.
  advice: Speak to your specialist before taking both.
  sources: [lomitapide]

- between: [lomitapide]
  and:
    - alprazolam
    - amiodarone
    - amlodipine
    - atorvastatin
    - cimetidine
    - cyclosporine
    - ethinyl estradiol
    - fluoxetine
    - fluvoxamine
    - ginkgo biloba extract
    - isoniazid
    - ranitidine
    - ranolazine
    - ticagrelor
    - zileuton
  severity: moderate
  note: Lomitapide levels can double.
  advice: Ask your specialist about the lower dose limit for this pair.
  sources: [lomitapide]

- between: [rosuvastatin]
  and: [ledipasvir]
  severity: major
  note: Rosuvastatin can build up enough to break down muscle.
  advice: Ask about another statin for the length of your hepatitis treatment.
  sources: [ledipasvir]

- between: [pravastatin]
  and: [bempedoic acid]
  severity: moderate
  note: Pravastatin levels rise, which makes muscle damage likelier at high doses.
  advice: Ask a pharmacist whether your pravastatin dose is low enough for this pair.
  sources: [bempedoic acid]

- between: [pitavastatin]
  and: [letermovir]
  severity: major
  note: Pitavastatin builds up and can damage muscle, above all if you also take cyclosporine.
  advice: Ask your transplant team about another statin.
  sources: [letermovir]
