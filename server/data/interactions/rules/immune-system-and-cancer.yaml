- between: [THIOPURINES]
  and: [allopurinol, febuxostat]
  severity: major
  note: The immune medicine builds up and can shut down the bone marrow.
  advice: Speak to your specialist before taking both. Fever, a sore throat or bruising needs a blood test that day.
  sources: [azathioprine, febuxostat, ONC]

- between: [THIOPURINES]
  and: [ACE_INHIBITORS, balsalazide, mesalamine, methotrexate, olsalazine, sulfasalazine, trimethoprim]
  severity: moderate
  note: Blood counts can fall further.
  advice: Keep your blood tests, and report fever, a sore throat or bruising.
  sources: [azathioprine]

- between: [methotrexate, pralatrexate]
  and: [trimethoprim, sulfamethoxazole, sulfadiazine, pyrimethamine, dapsone]
  severity: major
  note: Both block folate, and together can cause fatal bone marrow failure, even with a low weekly dose.
  advice: Ask for another medicine before the first dose. Mouth ulcers, fever or bruising need urgent care.
  sources: [methotrexate, trimethoprim]

- between: [methotrexate, pemetrexed, pralatrexate]
  and: [NSAIDS, aspirin, bismuth subsalicylate, probenecid]
  severity: major
  note: The kidneys clear it more slowly, which can harm the marrow, gut and kidneys. The danger is greatest at cancer doses.
  advice: Take both only if your specialist agrees and is testing your blood. Report mouth ulcers, fever or bruising.
  sources: [methotrexate, pralatrexate]

- between: [methotrexate]
  and: [PENICILLINS, PROTON_PUMP_INHIBITORS, KIDNEY_TOXINS, ciprofloxacin]
  severity: major
  note: Methotrexate can build up. This is dangerous at cancer doses, and less often with a low weekly dose.
  advice: Check that your specialist knows. Report mouth ulcers, fever or bruising the same day.
  sources: [methotrexate, omeprazole]

- between: [methotrexate]
  and: [acitretin, leflunomide, teriflunomide]
  severity: major
  note: Both can damage the liver, and blood counts may fall.
  advice: Take both only under a specialist, with regular blood tests.
  sources: [acitretin, leflunomide]

- between: [methotrexate, pralatrexate]
  and: [TETRACYCLINES, isotretinoin, isoniazid, levetiracetam, sulfasalazine, THIAZIDES]
  severity: moderate
  note: Side effects on the liver and blood are somewhat likelier.
  advice: Keep your blood tests, and report mouth ulcers or unusual tiredness.
  sources: [methotrexate]

- between: [IMMUNE_BIOLOGICS, JAK_INHIBITORS, S1P_MODULATORS]
  severity: major
  note: Two strong immune treatments together invite serious infection, with little added benefit.
  advice: Ask your specialist whether both are meant. Get care promptly for any fever.
  sources: [adalimumab, abatacept, tofacitinib]

- between: [JAK_INHIBITORS, S1P_MODULATORS, TNF_BLOCKERS, natalizumab]
  and: [STRONG_IMMUNOSUPPRESSANTS]
  severity: major
  note: The immune system is weakened further, raising the risk of serious infections and some cancers.
  advice: Take both only if your specialist planned it. Get care promptly for fever, or new weakness or confusion.
  sources: [tofacitinib, natalizumab, adalimumab]

- between: [natalizumab, S1P_MODULATORS]
  and: [MARROW_SUPPRESSANTS, acalabrutinib, ibrutinib, imatinib, palbociclib, venetoclax, zanubrutinib, crizotinib]
  severity: major
  note: Serious infection is likelier, including a rare one of the brain.
  advice: Speak to your specialist before taking both.
  sources: [natalizumab, fingolimod]

- between: [IMMUNE_BIOLOGICS, JAK_INHIBITORS, S1P_MODULATORS]
  and: [CORTICOSTEROIDS, leflunomide, methotrexate, teriflunomide]
  severity: moderate
  note: Infections are likelier, and can be more serious.
  advice: Specialists often pair these. Get care promptly for a fever or a cough that lingers.
  sources: [adalimumab, tofacitinib]

- between: [cyclosporine]
  and: [MTOR_INHIBITORS, ambrisentan, bosentan, grazoprevir]
  severity: major
  note: Cyclosporine makes the other medicine build up, risking harm to the kidneys or liver.
  advice: Take both only if your specialist planned the doses.
  sources: [cyclosporine, ambrisentan]

- between: [MYCOPHENOLATES]
  and:
    - ANTACIDS
    - PROTON_PUMP_INHIBITORS
    - ciprofloxacin
    - clavulanate
    - cyclosporine
    - metronidazole
    - sevelamer
    - telmisartan
  severity: moderate
  note: Mycophenolate levels can fall.
  advice: Tell your specialist, and take antacids at least two hours later.
  sources: [mycophenolate mofetil]

- between: [MYCOPHENOLATES, ribavirin]
  and: [THIOPURINES]
  severity: major
  note: Blood counts can fall dangerously.
  advice: Speak to your specialist before taking both.
  sources: [azathioprine, INFERRED]

- between: [clozapine, deferiprone]
  and: [MARROW_SUPPRESSANTS, ANTITHYROID_MEDICINES, carbamazepine, chloramphenicol, zidovudine]
  severity: major
  note: Both can wipe out the white cells that fight infection.
  advice: Make sure both specialists know. Fever or a sore throat needs a blood test that day.
  sources: [clozapine]

- between: [zidovudine]
  and: [doxorubicin, ganciclovir, ribavirin, stavudine, valganciclovir]
  severity: major
  note: Severe anaemia or low white cells can follow, or zidovudine may stop working.
  advice: Speak to your HIV team before taking both.
  sources: [zidovudine]

- between: [FLUOROPYRIMIDINES]
  and: [metronidazole, tinidazole, folic acid, brivudine]
  severity: major
  note: The cancer medicine becomes more toxic, causing severe diarrhoea, mouth ulcers and low blood counts.
  advice: Ask your cancer team before taking this, even as a supplement.
  sources: [capecitabine, tinidazole]

- between: [capecitabine]
  and: [allopurinol]
  severity: major
  note: Allopurinol can stop capecitabine from being activated.
  advice: Ask your cancer team before taking both.
  sources: [capecitabine]

- between: [busulfan]
  and: [metronidazole, itraconazole, deferasirox]
  severity: major
  note: Busulfan builds up and can seriously damage the liver.
  advice: Tell your cancer team before taking both.
  sources: [busulfan, metronidazole]

- between: [THIOPURINES]
  and: [cyclophosphamide, chlorambucil, melphalan]
  severity: major
  note: Low blood counts and later cancers are likelier with both.
  advice: Tell your specialist if you have ever had the other medicine.
  sources: [azathioprine]

- between: [cyclosporine]
  and: [sulfamethoxazole]
  severity: major
  note: The kidneys can be harmed, and cyclosporine levels can change.
  advice: Transplant teams do pair these, with blood tests. Check that yours knows.
  sources: [sulfamethoxazole]

- between: [denosumab]
  and: [cinacalcet, etelcalcetide]
  severity: moderate
  note: Blood calcium can fall very low, above all with kidney disease.
  advice: Keep your blood tests. Tingling around the mouth or spasms need urgent care.
  sources: [denosumab]

- between: [leflunomide, teriflunomide]
  and:
    - STRONG_IMMUNOSUPPRESSANTS
    - MARROW_SUPPRESSANTS
    - CORTICOSTEROIDS
    - STATINS
    - NSAIDS
    - hydroxychloroquine
    - isoniazid
    - ketoconazole
    - rifampin
    - sulfasalazine
    - valproate
  severity: moderate
  note: Infection, low blood counts or liver damage can be likelier with both.
  advice: Keep your regular blood tests. Report fever, yellow skin or dark urine.
  sources: [leflunomide]

- between: [allopurinol]
  and: [cyclophosphamide]
  severity: moderate
  note: Blood counts may fall further.
  advice: Cancer teams often pair these. Keep your blood tests.
  sources: [INFERRED]

- between: [CALCINEURIN_INHIBITORS]
  and: [CORTICOSTEROIDS, MYCOPHENOLATES]
  severity: moderate
  note: Infections are likelier, and the level of either can shift.
  advice: This is a usual pairing after a transplant. Keep your blood tests, and report any fever.
  sources: [tacrolimus]

- between: [leucovorin]
  and: [FLUOROPYRIMIDINES]
  severity: major
  note: The chemotherapy becomes stronger and more toxic, and diarrhoea can be life-threatening.
  advice: Cancer teams pair them on purpose. Call yours the same day about diarrhoea, mouth ulcers or fever.
  sources: [leucovorin]

- between: [abiraterone]
  and: [spironolactone]
  severity: major
  note: Spironolactone can stimulate prostate cancer and work against its treatment.
  advice: Ask your cancer team about another diuretic.
  sources: [spironolactone]

- between: [trastuzumab]
  and: [daunorubicin, doxorubicin, epirubicin, idarubicin]
  severity: major
  note: Both weaken the heart, and heart failure is much likelier when they overlap.
  advice: Cancer teams usually give them in turn, with heart scans. Report breathlessness or swollen ankles at once.
  sources: [trastuzumab, doxorubicin]

- between: [pazopanib]
  and: [simvastatin]
  severity: moderate
  note: Liver tests are more often abnormal with both.
  advice: Keep your liver tests, and report dark urine or yellow skin.
  sources: [pazopanib]

- between: [secukinumab, tocilizumab, ustekinumab]
  and: [cyclosporine, warfarin]
  severity: moderate
  note: As inflammation settles, the liver can clear the other medicine faster.
  advice: Ask for an INR or a blood level after the injections start or end.
  sources: [tocilizumab]
