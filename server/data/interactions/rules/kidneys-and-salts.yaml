- between: [RENIN_ANGIOTENSIN_BLOCKERS]
  severity: major
  note: Blocking the same hormone system twice can cause kidney failure, high potassium and fainting, with little benefit.
  advice: Ask your prescriber promptly whether both are meant.
  sources: [lisinopril, losartan, aliskiren]

- between: [sacubitril]
  and: [ACE_INHIBITORS]
  severity: major
  note: The face, tongue or throat can swell and block breathing.
  advice: They must be at least 36 hours apart. Speak to your prescriber before the next dose.
  sources: [sacubitril]

- between: [ACE_INHIBITORS]
  and: [MTOR_INHIBITORS]
  severity: major
  note: Swelling of the face, tongue or throat is several times likelier.
  advice: Ask your specialist about an alternative. Any such swelling is an emergency.
  sources: [everolimus, lisinopril]

- between: [ACE_INHIBITORS]
  and: [DPP4_INHIBITORS, alteplase, pregabalin]
  severity: moderate
  note: Swelling of the face or throat, though rare, is a little likelier.
  advice: Get emergency care if your lips, tongue or throat swell.
  sources: [pregabalin, INFERRED]

- between: [allopurinol]
  and: [ACE_INHIBITORS, THIAZIDES, amoxicillin, ampicillin]
  severity: moderate
  note: Rashes and, rarely, severe allergic reactions are likelier, above all if the kidneys are weak.
  advice: Get advice the same day for any rash, fever or mouth sores.
  sources: [allopurinol]

- between: [POTASSIUM_SALTS]
  and: [POTASSIUM_SPARING_DIURETICS, CALCINEURIN_INHIBITORS]
  severity: major
  note: Potassium can rise high enough to stop the heart, often without warning.
  advice: Take both only if your prescriber planned it and is testing your blood.
  sources: [potassium chloride, spironolactone]

- between: [RENIN_ANGIOTENSIN_BLOCKERS]
  and: [POTASSIUM_SPARING_DIURETICS, POTASSIUM_SALTS]
  severity: major
  note: Both raise potassium, which can reach levels that upset the heartbeat, above all if the kidneys are weak.
  advice: They are often paired on purpose, with regular blood tests. Keep those tests, and avoid potassium salt substitutes.
  sources: [lisinopril, spironolactone]

- between: [trimethoprim]
  and: [RENIN_ANGIOTENSIN_BLOCKERS, POTASSIUM_SPARING_DIURETICS, POTASSIUM_SALTS]
  severity: major
  note: Trimethoprim can raise potassium dangerously within days, most of all in older people.
  advice: Ask your prescriber about another antibiotic or a blood test.
  sources: [trimethoprim]

- between: [CALCINEURIN_INHIBITORS]
  and: [POTASSIUM_SPARING_DIURETICS]
  severity: major
  note: Both hold on to potassium, which can rise to dangerous levels.
  advice: Ask your specialist before taking both.
  sources: [cyclosporine, tacrolimus]

- between: [CALCINEURIN_INHIBITORS, HEPARINS, drospirenone]
  and: [RENIN_ANGIOTENSIN_BLOCKERS, POTASSIUM_SPARING_DIURETICS, POTASSIUM_SALTS, trimethoprim]
  severity: moderate
  note: Both can raise potassium.
  advice: Your prescriber may want a blood test in the first weeks.
  sources: [drospirenone, spironolactone, tacrolimus]

- between: [potassium chloride, potassium citrate]
  and: [BLADDER_ANTIMUSCARINICS, OTHER_ANTIMUSCARINICS]
  severity: major
  note: A slowed gut lets solid potassium tablets linger and burn an ulcer.
  advice: Ask your prescriber about liquid potassium. Severe stomach pain or black stools need urgent care.
  sources: [potassium citrate]

- between: [potassium chloride, potassium citrate]
  and: [ANTICHOLINERGICS, NSAIDS]
  severity: moderate
  note: Potassium tablets are likelier to irritate the stomach and gut.
  advice: Take them with food and a full glass of water, and report stomach pain.
  sources: [potassium citrate]

- between: [NSAIDS]
  and: [RENIN_ANGIOTENSIN_BLOCKERS, POTASSIUM_LOSING_DIURETICS, POTASSIUM_SPARING_DIURETICS]
  severity: moderate
  note: Anti-inflammatory painkillers strain the kidneys and work against the other medicine, more so when you are dehydrated.
  advice: Ask a pharmacist before taking them for more than a few days, or at all with heart failure or kidney disease.
  sources: [naproxen, lisinopril]

- between: [indomethacin]
  and: [triamterene]
  severity: major
  note: This pair has caused sudden kidney failure, even in healthy people.
  advice: Ask your prescriber for another painkiller.
  sources: [indomethacin]

- between: [RENIN_ANGIOTENSIN_BLOCKERS]
  and: [POTASSIUM_LOSING_DIURETICS]
  severity: minor
  note: This is a usual pairing. It can cause dizziness at first, or when you are dehydrated.
  advice: Keep your routine blood tests, and ask for advice if you have vomiting or diarrhoea.
  sources: [lisinopril]

- between: [LOOP_DIURETICS]
  and: [THIAZIDES]
  severity: moderate
  note: Together they can drain a great deal of fluid, sodium and potassium.
  advice: Keep your blood tests, and report cramps, confusion or faintness.
  sources: [metolazone]

- between: [SGLT2_INHIBITORS]
  and: [POTASSIUM_LOSING_DIURETICS]
  severity: moderate
  note: Both make you pass more water, which can cause dehydration and dizziness.
  advice: Ask for advice if you have vomiting or diarrhoea, or feel faint.
  sources: [empagliflozin]

- between: [POTASSIUM_LOSING_DIURETICS]
  and: [CORTICOSTEROIDS, CARBONIC_ANHYDRASE_INHIBITORS, amphotericin b, fludrocortisone]
  severity: moderate
  note: Both lower potassium, which can cause weakness, cramps and palpitations.
  advice: Your prescriber may want a blood test.
  sources: [prednisone, topiramate]

- between: [POTASSIUM_LOSING_DIURETICS]
  and: [BETA_AGONISTS]
  severity: minor
  note: High doses of the inhaler can add to the fall in potassium.
  advice: Usual doses rarely matter. Mention cramps or palpitations.
  sources: [albuterol]

- between: [POTASSIUM_LOSING_DIURETICS]
  and: [SEROTONIN_REUPTAKE_INHIBITORS, carbamazepine, oxcarbazepine]
  severity: moderate
  note: Both can lower sodium, mostly in older people.
  advice: Report headache, confusion or unsteadiness, which call for a blood test.
  sources: [sertraline, carbamazepine]

- between: [THIAZIDES]
  and: [CALCIUM_SALTS, calcitriol, ergocalciferol]
  severity: moderate
  note: Blood calcium can climb with large doses.
  advice: Keep to the advised dose, and report thirst, constipation or confusion.
  sources: [calcitriol]

- between: [desmopressin]
  and: [LOOP_DIURETICS, THIAZIDES, CORTICOSTEROIDS, INHALED_STEROIDS]
  severity: major
  note: Sodium can fall far enough to cause seizures or coma.
  advice: Speak to your prescriber before taking both.
  sources: [desmopressin]

- between: [desmopressin]
  and:
    - SEROTONIN_REUPTAKE_INHIBITORS
    - TRICYCLICS
    - NSAIDS
    - OPIOIDS
    - carbamazepine
    - chlorpromazine
    - lamotrigine
    - oxcarbazepine
  severity: moderate
  note: The body may hold too much water, lowering sodium.
  advice: Keep to your fluid limit and blood tests. Headache with sickness or confusion needs urgent care.
  sources: [desmopressin]

- between: [KIDNEY_TOXINS]
  severity: major
  note: Both can damage the kidneys, and some of these medicines harm hearing too.
  advice: Make sure your specialist knows of both and is testing your kidneys. Report passing less urine or ringing ears.
  sources: [gentamicin, tacrolimus, cidofovir]

- between: [AMINOGLYCOSIDES, cisplatin]
  and: [LOOP_DIURETICS]
  severity: major
  note: Together they can cause permanent hearing loss and kidney damage.
  advice: Tell the hospital team about your water tablet. Report ringing ears or dizziness at once.
  sources: [gentamicin, furosemide]

- between: [CALCINEURIN_INHIBITORS, cidofovir, tenofovir disoproxil]
  and: [NSAIDS]
  severity: major
  note: Anti-inflammatory painkillers add to the strain on the kidneys, and can make them fail.
  advice: Ask your specialist for another painkiller.
  sources: [cyclosporine, tenofovir disoproxil]

- between: [IODINE_CONTRAST, tenofovir disoproxil, adefovir]
  and: [KIDNEY_TOXINS, adefovir]
  severity: major
  note: The risk of sudden kidney damage is higher with both.
  advice: Make sure the team knows what you take, so that they can test your kidneys.
  sources: [iohexol, tenofovir disoproxil]

- between: [KIDNEY_TOXINS, IODINE_CONTRAST, tenofovir disoproxil]
  and: [NSAIDS, LOOP_DIURETICS, acyclovir, valacyclovir, ganciclovir, valganciclovir, zoledronic acid]
  severity: moderate
  note: Both can strain the kidneys.
  advice: Drink enough, and keep any blood tests.
  sources: [tenofovir disoproxil, foscarnet, iohexol]

- between: [mesalamine, balsalazide, olsalazine]
  and: [NSAIDS]
  severity: moderate
  note: Kidney problems are likelier, and the painkiller can make bowel disease flare.
  advice: Ask a pharmacist for another painkiller.
  sources: [mesalamine]

- between: [metformin]
  and: [IODINE_CONTRAST]
  severity: major
  note: Contrast dye can stall the kidneys, letting metformin cause a dangerous build-up of acid.
  advice: Tell the scan team beforehand. They will say whether to pause metformin and when to restart.
  sources: [metformin]

- between: [CARBONIC_ANHYDRASE_INHIBITORS]
  severity: major
  note: Both make the blood more acidic and encourage kidney stones.
  advice: Ask your prescriber before taking both.
  sources: [topiramate]

- between: [acetazolamide, methazolamide]
  and: [aspirin, salsalate]
  severity: major
  note: With high doses of a salicylate, acid can build up and cause fast breathing, drowsiness and coma.
  advice: Ask your prescriber before taking it for pain. A low daily heart dose matters less.
  sources: [acetazolamide]

- between: [CALCINEURIN_INHIBITORS]
  and: [FIBRATES, QUINOLONES]
  severity: moderate
  note: Kidney function can worsen with both.
  advice: Tell your specialist, who may want a blood test.
  sources: [cyclosporine, fenofibrate]

- between: [drospirenone]
  and: [NSAIDS]
  severity: moderate
  note: Taken every day, these painkillers can add to a rise in potassium.
  advice: An occasional dose is fine. Ask about a blood test if you need them daily.
  sources: [drospirenone]

- between: [piperacillin]
  and: [vancomycin]
  severity: moderate
  note: Kidney injury is likelier than with vancomycin alone.
  advice: Hospitals often give both, with kidney tests. Tell staff if you pass less urine.
  sources: [piperacillin]

- between: [carboplatin]
  and: [AMINOGLYCOSIDES]
  severity: major
  note: Damage to the kidneys and to hearing is likelier, and may be lasting.
  advice: Make sure that both teams know, and report ringing ears or less urine.
  sources: [carboplatin]

- between: [zoledronic acid]
  and: [LOOP_DIURETICS]
  severity: moderate
  note: Calcium can fall too low, and dehydration adds to the strain on the kidneys.
  advice: Mention the diuretic before your drip, and report cramps or tingling after it.
  sources: [zoledronic acid]
