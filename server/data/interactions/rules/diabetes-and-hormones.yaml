- between: [GLUCOSE_LOWERERS]
  and: [QUINOLONES]
  severity: major
  note: Blood sugar can swing, and has fallen low enough to cause coma.
  advice: Ask whether another antibiotic would do. Test more often, and keep sugar at hand.
  sources: [ciprofloxacin, levofloxacin]

- between: [INSULIN_RELEASERS]
  and: [fluconazole, miconazole, voriconazole, sulfamethoxazole, clarithromycin, chloramphenicol]
  severity: major
  note: The diabetes tablet builds up, and blood sugar can fall dangerously low.
  advice: Ask your prescriber first. Test more often, and keep sugar at hand.
  sources: [glimepiride, fluconazole]

- between: [GLUCOSE_LOWERERS]
  and: [GLP1_AGONISTS, DPP4_INHIBITORS, SGLT2_INHIBITORS, GLITAZONES, INSULIN_RELEASERS, acarbose]
  severity: moderate
  note: Low blood sugar is likelier when diabetes medicines are combined.
  advice: This is a usual pairing. Test more often after a change, and keep sugar at hand.
  sources: [semaglutide, empagliflozin, sitagliptin]

- between: [GLUCOSE_LOWERERS]
  and: [metformin]
  severity: minor
  note: This is a usual pairing, in which low blood sugar is a little likelier.
  advice: Know the signs of a low, and keep sugar at hand.
  sources: [metformin]

- between: [INSULINS]
  and: [pramlintide]
  severity: major
  note: Blood sugar can fall severely in the three hours after a dose.
  advice: Mealtime insulin must be lowered when pramlintide starts. Follow your diabetes team's plan.
  sources: [pramlintide]

- between: [GLUCOSE_LOWERERS]
  and: [BETA_BLOCKERS, clonidine]
  severity: moderate
  note: The shaking and pounding heart that warn of low blood sugar can be hidden.
  advice: Test regularly. Sweating is a warning sign that remains.
  sources: [insulin glargine, metoprolol]

- between: [GLUCOSE_LOWERERS]
  and:
    - FIBRATES
    - MAO_INHIBITORS
    - chloroquine
    - disopyramide
    - fluoxetine
    - hydroxychloroquine
    - octreotide
    - pentamidine
    - quinine
    - salsalate
    - sulfamethoxazole
    - testosterone
  severity: moderate
  note: Blood sugar can fall lower than usual.
  advice: Test more often when this starts, and keep sugar at hand.
  sources: [insulin glargine, glimepiride]

- between: [GLUCOSE_LOWERERS]
  and: [ACE_INHIBITORS, ANGIOTENSIN_BLOCKERS, aspirin]
  severity: minor
  note: Blood sugar may run slightly lower.
  advice: This is a usual pairing. Mention any lows to your diabetes team.
  sources: [insulin glargine]

- between: [GLUCOSE_LOWERERS, metformin]
  and: [CORTICOSTEROIDS, clozapine, danazol, olanzapine, pasireotide, quetiapine]
  severity: moderate
  note: Blood sugar can rise, then fall again when the other medicine stops.
  advice: Test more often, and ask whether your diabetes doses should change.
  sources: [insulin glargine, metformin]

- between: [GLUCOSE_LOWERERS, metformin]
  and: [POTASSIUM_LOSING_DIURETICS, THYROID_HORMONES]
  severity: minor
  note: Blood sugar may run slightly higher.
  advice: This is a usual pairing. Keep your routine diabetes checks.
  sources: [metformin]

- between: [metformin]
  and: [CARBONIC_ANHYDRASE_INHIBITORS, cimetidine, dolutegravir, ranolazine, trimethoprim, vandetanib]
  severity: moderate
  note: Metformin's side effects are likelier, including a rare build-up of acid in the blood.
  advice: Ask whether your dose is right. Fast breathing with sickness and weakness needs urgent care.
  sources: [metformin]

- between: [metformin, DPP4_INHIBITORS, GLP1_AGONISTS, SGLT2_INHIBITORS, GLITAZONES]
  and: [QUINOLONES]
  severity: moderate
  note: These antibiotics can push blood sugar up or down.
  advice: Test more often during the course.
  sources: [levofloxacin]

- between: [ulipristal]
  and: [CONTRACEPTIVE_HORMONES, medroxyprogesterone, progesterone]
  severity: major
  note: Each can stop the other from preventing pregnancy.
  advice: Ask a pharmacist today. Hormonal contraception usually waits five days after ulipristal, with condoms until the next period.
  sources: [ulipristal]

- between: [CONTRACEPTIVE_HORMONES]
  and: [MYCOPHENOLATES, acitretin]
  severity: major
  note: The pill may not be reliable enough on its own, and this medicine causes severe birth defects.
  advice: Keep taking the pill, add condoms, and go over your contraception with your specialist.
  sources: [mycophenolate mofetil, acitretin]

- between: [CONTRACEPTIVE_HORMONES]
  and: [HIV_PROTEASE_INHIBITORS, cobicistat]
  severity: moderate
  note: Hormone levels can change, and the pill may be less reliable.
  advice: Ask a pharmacist whether to add condoms, and for how long.
  sources: [ethinyl estradiol]

- between: [ethinyl estradiol]
  and: [glecaprevir, ombitasvir, paritaprevir]
  severity: major
  note: The liver can become inflamed.
  advice: Ask your specialist about other contraception before hepatitis treatment starts.
  sources: [ethinyl estradiol]

- between: [OESTROGENS]
  and: [anastrozole, exemestane, letrozole, tamoxifen]
  severity: major
  note: Oestrogen works against the breast cancer treatment.
  advice: Speak to your cancer team before using any oestrogen.
  sources: [anastrozole]

- between: [tamoxifen]
  and: [anastrozole, letrozole]
  severity: major
  note: Tamoxifen lowers the level of the other medicine, and the pair works no better than one.
  advice: One usually follows the other. Ask your cancer team which is current.
  sources: [tamoxifen]

- between: [OESTROGENS]
  and: [lenalidomide, pomalidomide, thalidomide]
  severity: major
  note: Both make blood clots likelier.
  advice: Go over your contraception or hormone treatment with your specialist. A swollen leg or breathlessness is an emergency.
  sources: [thalidomide]

- between: [mifepristone]
  and: [CORTICOSTEROIDS]
  severity: major
  note: Mifepristone blocks steroids, which is dangerous if you depend on them.
  advice: Tell the prescriber about your steroid before taking it.
  sources: [mifepristone]

- between: [THYROID_HORMONES]
  and: [OESTROGENS, amiodarone, imatinib, somatropin]
  severity: moderate
  note: Your thyroid dose may need to change.
  advice: Ask for a thyroid test a couple of months after this starts or stops.
  sources: [levothyroxine]

- between: [THYROID_HORMONES]
  and: [PROTON_PUMP_INHIBITORS, sertraline, simethicone]
  severity: minor
  note: Over time the thyroid tablet may work slightly less well.
  advice: Keep your routine thyroid tests.
  sources: [levothyroxine]

- between: [somatropin]
  and: [CORTICOSTEROIDS, OESTROGENS, GLUCOSE_LOWERERS]
  severity: moderate
  note: Growth hormone and this medicine change how much of each other you need.
  advice: Ask your specialist to review the doses.
  sources: [somatropin]

- between: [pramlintide]
  and: [BLADDER_ANTIMUSCARINICS, OTHER_ANTIMUSCARINICS, acarbose, metoclopramide]
  severity: major
  note: Both change how fast the stomach empties, which can cause vomiting and unpredictable blood sugar.
  advice: Speak to your diabetes team before taking both.
  sources: [pramlintide, NDF-RT]

- between: [bosentan]
  and: [glyburide]
  severity: major
  note: The liver can be damaged, and both medicines work less well.
  advice: Ask your specialist for another diabetes medicine.
  sources: [glyburide, NDF-RT]

- between: [mifepristone]
  and: [CONTRACEPTIVE_HORMONES, medroxyprogesterone, progesterone]
  severity: moderate
  note: Mifepristone blocks progesterone, so each can weaken the other.
  advice: Ask the prescriber which contraception to use, and from when.
  sources: [mifepristone]

- between: [SULFONYLUREAS]
  and: [NSAIDS]
  severity: moderate
  note: Blood sugar can occasionally fall lower than usual.
  advice: Test more often if you take the painkiller for several days.
  sources: [glipizide]

- between: [INSULINS, GLITAZONES]
  and: [clarithromycin]
  severity: moderate
  note: Blood sugar can fall lower than usual during the course.
  advice: Test more often, and keep sugar at hand.
  sources: [clarithromycin]

- between: [THYROID_HORMONES]
  and: [TRICYCLICS, semaglutide]
  severity: minor
  note: The effect of either can be a little stronger.
  advice: Mention palpitations, and keep your routine thyroid tests.
  sources: [levothyroxine, semaglutide]

- between: [repaglinide]
  and: [insulin isophane]
  severity: major
  note: Serious heart problems occurred in trials of this pair, and low blood sugar is likelier.
  advice: Ask your diabetes team to review the combination.
  sources: [repaglinide]

- between: [CONTRACEPTIVE_HORMONES]
  and: [clobazam, deferasirox]
  severity: moderate
  note: Clobazam can make hormonal contraception less reliable.
  advice: Use a non-hormonal method as well, and ask your prescriber for how long.
  sources: [clobazam, deferasirox]

- between: [sugammadex]
  and: [CONTRACEPTIVE_HORMONES, medroxyprogesterone]
  severity: major
  note: Sugammadex binds the hormone, much as if a pill had been missed.
  advice: Use condoms as well for seven days after the operation.
  sources: [sugammadex]

- between: [carboprost]
  and: [methylergonovine, misoprostol, oxytocin]
  severity: major
  note: Each strengthens the contractions that the other causes.
  advice: Maternity teams give them in turn for heavy bleeding after birth, under close watch.
  sources: [carboprost]
