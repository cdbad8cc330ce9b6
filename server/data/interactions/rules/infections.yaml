- between: [RETINOIDS, vitamin a]
  and: [TETRACYCLINES, tigecycline]
  severity: major
  note: Pressure can build around the brain and damage sight.
  advice: Ask your prescriber before taking both. A bad headache with blurred vision needs urgent care.
  sources: [isotretinoin, acitretin]

- between: [QUINOLONES]
  and: [CORTICOSTEROIDS, fludrocortisone]
  severity: major
  note: A tendon can tear, most often the Achilles and in people over 60.
  advice: Ask whether another antibiotic would do. At any tendon pain, rest and call your prescriber that day.
  sources: [ciprofloxacin, levofloxacin]

- between: [disulfiram]
  and: [metronidazole, metronidazole (vaginal), tinidazole]
  severity: major
  note: The pair can cause confusion and psychosis.
  advice: Tell your prescriber if you have taken disulfiram in the last two weeks.
  sources: [metronidazole]

- between: [rifampin]
  and: [isoniazid, pyrazinamide]
  severity: major
  note: Each can inflame the liver, and together the damage can be severe.
  advice: They are paired on purpose for tuberculosis, so keep to your treatment. Report yellow skin, dark urine or vomiting the same day.
  sources: [rifampin]

- between: [acetaminophen]
  and: [isoniazid, carbamazepine, PHENYTOINS, phenobarbital, rifampin]
  severity: moderate
  note: The liver is more easily harmed by large or regular doses of acetaminophen.
  advice: Stay well within the daily limit, and ask a pharmacist about regular use.
  sources: [isoniazid, INFERRED]

- between: [rifabutin]
  and: [STRONG_3A4_INHIBITORS, fluconazole]
  severity: major
  note: Rifabutin builds up, which can inflame the eyes and lower white cells.
  advice: Ask your specialist about a lower dose. Report eye pain or blurred sight.
  sources: [rifabutin]

- between: [efavirenz, etravirine, nevirapine]
  and: [HIV_PROTEASE_INHIBITORS, cobicistat, dolutegravir, velpatasvir, glecaprevir, grazoprevir, voxilaprevir]
  severity: major
  note: The other antiviral can fall too low to work.
  advice: Take both only in doses that your HIV team has chosen for this pair.
  sources: [efavirenz, etravirine, dolutegravir]

- between: [methadone]
  and: [efavirenz, nevirapine]
  severity: major
  note: Methadone levels can halve, bringing on withdrawal.
  advice: Tell your methadone prescriber before starting or stopping it.
  sources: [methadone, nevirapine]

- between: [voriconazole]
  and: [BOOSTERS, BARBITURATES]
  severity: major
  note: Voriconazole can fall too low to work.
  advice: Speak to your specialist before taking both.
  sources: [voriconazole]

- between: [dexamethasone]
  and: [rilpivirine, praziquantel]
  severity: major
  note: More than a single dose of dexamethasone can leave too little of the other medicine to work.
  advice: Ask your prescriber about another steroid.
  sources: [rilpivirine, INFERRED]

- between: [STRONG_3A4_INHIBITORS]
  and: [CYP3A4_INHIBITORS]
  severity: moderate
  note: Each can raise the level of the other. Some HIV treatments use this on purpose.
  advice: Check that your specialist knows of both, and report new side effects.
  sources: [ritonavir, ketoconazole, FDA]

- between: [tenofovir disoproxil]
  and: [atazanavir, darunavir, lopinavir, BOOSTERS, ledipasvir, velpatasvir]
  severity: moderate
  note: Tenofovir levels rise, which can strain the kidneys.
  advice: They are often paired. Keep your kidney tests.
  sources: [tenofovir disoproxil]

- between: [PENICILLINS]
  and: [TETRACYCLINES, chloramphenicol]
  severity: moderate
  note: The other antibiotic can make the penicillin less effective.
  advice: Check that one prescriber intended both.
  sources: [doxycycline]

- between: [dapsone, pyrimethamine, zidovudine]
  and: [trimethoprim, sulfamethoxazole, dapsone, primaquine, pyrimethamine]
  severity: moderate
  note: Anaemia and other blood problems are likelier.
  advice: Keep your blood tests. Report breathlessness, blue lips or unusual tiredness.
  sources: [dapsone, pyrimethamine]

- between: [ethinyl estradiol]
  and: [PENICILLINS, TETRACYCLINES]
  severity: minor
  note: These antibiotics are not thought to weaken the pill, unless they cause vomiting or diarrhoea.
  advice: If they do, follow the missed-pill advice and use condoms.
  sources: [amoxicillin, INFERRED]

- between: [HIV_PROTEASE_INHIBITORS]
  except: [ritonavir]
  severity: major
  note: These HIV medicines change each other's levels, and safe doses for the pair are not known.
  advice: Ask your HIV team today whether both are meant.
  sources: [tipranavir, darunavir]

- between: [tipranavir, fosamprenavir, lopinavir, nelfinavir]
  and: [cobicistat]
  severity: major
  note: Safe, effective doses for this pair are not known.
  advice: Ask your HIV team today whether both are meant.
  sources: [cobicistat]

- between: [tipranavir]
  and: [HEPATITIS_C_ANTIVIRALS]
  severity: major
  note: The hepatitis medicine can fall too low to cure the infection.
  advice: Speak to your specialist before taking both.
  sources: [sofosbuvir]

- between: [dolutegravir, bictegravir, cabotegravir, elvitegravir]
  and: [oxcarbazepine]
  severity: major
  note: The HIV medicine can fall too low to control the virus.
  advice: Speak to your HIV team before taking both.
  sources: [dolutegravir]

- between: [bictegravir, elvitegravir, tenofovir alafenamide]
  and: [rifabutin]
  severity: major
  note: Rifabutin can leave too little of the HIV medicine to control the virus.
  advice: Speak to your HIV team before taking both.
  sources: [rifabutin]

- between: [pyrimethamine]
  and: [sulfamethoxazole, trimethoprim]
  severity: major
  note: Both block folate, and together can cause severe anaemia.
  advice: Take both only under a specialist, with blood tests.
  sources: [sulfamethoxazole]

- between: [chloroquine, hydroxychloroquine]
  and: [cimetidine, rifampin, tamoxifen]
  severity: major
  note: The malaria or lupus medicine can become more harmful to the eyes and heart or, with rifampin, stop working.
  advice: Ask your prescriber about an alternative before taking both.
  sources: [hydroxychloroquine]

- between: [trimethoprim]
  and: [THIAZIDES, indomethacin]
  severity: moderate
  note: Low sodium, low platelets and other side effects are likelier, mostly in older people.
  advice: Check that your prescriber knows of both. Report confusion or bruising.
  sources: [sulfamethoxazole]

- between: [erythromycin]
  and: [clindamycin, clindamycin (topical)]
  severity: moderate
  note: These antibiotics can work against each other.
  advice: Check that one prescriber intended both.
  sources: [clindamycin]

- between: [isoniazid]
  and: [disulfiram, itraconazole, ketoconazole, levodopa]
  severity: moderate
  note: Side effects on the liver or nerves are likelier, or the other medicine may work less well.
  advice: Tell your tuberculosis team. Report unsteadiness, mood changes or yellow skin.
  sources: [isoniazid, INFERRED]

- between: [nevirapine, zidovudine]
  and: [clarithromycin, fluconazole]
  severity: moderate
  note: The level of either can change.
  advice: Tell your HIV team, and report new side effects.
  sources: [nevirapine, fluconazole]

- between: [atovaquone]
  and: [tetracycline, metoclopramide]
  severity: moderate
  note: Less atovaquone reaches the blood, so it may not protect you.
  advice: Ask a pharmacist about an alternative, and have any fever checked.
  sources: [atovaquone]

- between: [valganciclovir, ganciclovir]
  and: [imipenem]
  severity: major
  note: Seizures have occurred with this pair.
  advice: Make sure that the hospital team knows about both.
  sources: [valganciclovir]

- between: [valganciclovir, ganciclovir]
  and: [MYCOPHENOLATES, MARROW_SUPPRESSANTS, dapsone, trimethoprim]
  severity: moderate
  note: Blood counts can fall further with both.
  advice: Keep your blood tests, and report fever or bruising.
  sources: [valganciclovir]

- between: [mebendazole]
  and: [metronidazole]
  severity: major
  note: A life-threatening blistering rash has followed taking these together.
  advice: Ask a pharmacist whether the worm treatment can wait until the antibiotic is finished.
  sources: [INFERRED]

- between: [leucovorin]
  and: [trimethoprim]
  severity: major
  note: The antibiotic can fail. People treated for Pneumocystis pneumonia died more often with both.
  advice: Check with your specialist before taking them together.
  sources: [leucovorin]

- between: [methenamine]
  and: [sulfamethoxazole, sulfadiazine]
  severity: major
  note: They can form crystals in the urine that harm the kidneys.
  advice: Ask your prescriber whether to pause methenamine during the course.
  sources: [methenamine]

- between: [methenamine]
  and: [CARBONIC_ANHYDRASE_INHIBITORS, potassium citrate, sodium bicarbonate]
  severity: moderate
  note: Methenamine works only in acid urine, and the other medicine makes it alkaline.
  advice: Ask your prescriber whether it can still protect you.
  sources: [methenamine]

- between: [rifaximin]
  and: [cyclosporine]
  severity: moderate
  note: Far more of the antibiotic is absorbed from the gut, particularly in liver disease.
  advice: Check that your specialist knows of both.
  sources: [rifaximin]

- between: [elvitegravir]
  and: [HIV_PROTEASE_INHIBITORS, HIV_NON_NUCLEOSIDES]
  severity: major
  note: Elvitegravir comes in a complete, boosted treatment, and other HIV medicines upset its levels or their own.
  advice: Take both only if your HIV specialist planned it.
  sources: [elvitegravir, NDF-RT]

- between: [voxilaprevir]
  and: [atazanavir, cyclosporine, lopinavir]
  severity: major
  note: The hepatitis C medicine builds up to many times its usual level.
  advice: Ask your liver specialist about another treatment before starting.
  sources: [voxilaprevir]

- between: [voxilaprevir]
  and: [imatinib, irinotecan, lapatinib, methotrexate, mitoxantrone, sulfasalazine, topotecan]
  severity: major
  note: The hepatitis C treatment can make the other medicine build up to a harmful level.
  advice: Have both specialists agree a plan before the course begins.
  sources: [voxilaprevir]

- between: [tipranavir]
  and: [tenofovir alafenamide]
  severity: major
  note: Too little tenofovir may reach the blood to control the virus.
  advice: Ask your HIV team to review the combination.
  sources: [tenofovir alafenamide]

- between: [letermovir]
  and: [modafinil, nevirapine, thioridazine]
  severity: major
  note: Letermovir can fall too low to hold off cytomegalovirus.
  advice: Call your transplant team before taking both.
  sources: [letermovir]

- between: [maraviroc]
  and: [efavirenz, etravirine]
  severity: moderate
  note: Maraviroc is cleared faster, so its usual dose may be too low.
  advice: Check that your HIV team has set the dose for this pair.
  sources: [maraviroc]

- between: [caspofungin]
  and: [CALCINEURIN_INHIBITORS]
  severity: moderate
  note: Liver tests can rise with cyclosporine, and tacrolimus levels can fall.
  advice: Your transplant team will check blood tests during the course.
  sources: [caspofungin]
