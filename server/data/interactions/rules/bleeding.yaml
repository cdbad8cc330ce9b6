- between: [ANTICOAGULANTS]
  and: [NSAIDS]
  severity: major
  note: Anti-inflammatory painkillers damage the stomach lining and weaken clotting, so serious bleeding is much likelier on a blood thinner.
  advice: Ask a pharmacist for another painkiller before taking this one. Black stools or vomiting blood need emergency care.
  sources: [warfarin, apixaban, naproxen]

- between: [ANTICOAGULANTS]
  and: [aspirin, P2Y12_INHIBITORS, OTHER_ANTIPLATELETS]
  severity: major
  note: Each weakens a different part of clotting, and together they can cause serious bleeding.
  advice: Take both only if your specialist planned it. Get emergency care for black stools, a severe headache or bleeding that will not stop.
  sources: [warfarin, rivaroxaban]

- between: [THROMBOLYTICS, defibrotide]
  and: [ANTICOAGULANTS, P2Y12_INHIBITORS, OTHER_ANTIPLATELETS, aspirin]
  severity: major
  note: A clot-dissolving medicine on top of a blood thinner can cause severe bleeding, including in the brain.
  advice: Tell the emergency team what you take and when you last took it.
  sources: [alteplase]

- between: [ANTICOAGULANTS, P2Y12_INHIBITORS, aspirin]
  and: [acalabrutinib, dasatinib, ibrutinib, tipranavir, zanubrutinib]
  severity: major
  note: Both can cause bleeding, and together the bleeding can be severe.
  advice: Ask your specialist before taking both, and report unusual bruising.
  sources: [ibrutinib, dasatinib, tipranavir]

- between: [aspirin]
  and: [ibuprofen, ketorolac, naproxen]
  severity: major
  note: Stomach bleeding is likelier, and the painkiller can stop low-dose aspirin from protecting the heart.
  advice: Ask a pharmacist for another painkiller. Keep taking aspirin that was prescribed for your heart.
  sources: [ibuprofen, ketorolac, naproxen]

- between: [NSAIDS]
  and: [P2Y12_INHIBITORS]
  severity: major
  note: The painkiller damages the stomach lining while the antiplatelet medicine stops it clotting, which can cause serious bleeding.
  advice: Ask a pharmacist for another painkiller. Black stools or vomiting blood need emergency care.
  sources: [clopidogrel, prasugrel]

- between: [ketorolac]
  and: [pentoxifylline, probenecid, P2Y12_INHIBITORS]
  severity: major
  note: The risk of serious bleeding from ketorolac rises sharply.
  advice: Ask your prescriber for another painkiller before taking it.
  sources: [ketorolac]

- between: [mifepristone]
  and: [ANTICOAGULANTS]
  severity: major
  note: Bleeding from the womb can be very heavy on a blood thinner.
  advice: Tell the clinic about your blood thinner before taking mifepristone.
  sources: [NDF-RT]

- between: [NSAIDS]
  and: [aspirin, OTHER_ANTIPLATELETS, THROMBOLYTICS, dasatinib, ibrutinib]
  severity: moderate
  note: Stomach ulcers and bleeding are likelier with both.
  advice: Ask a pharmacist about another painkiller or stomach protection. Black stools need emergency care.
  sources: [meloxicam]

- between: [P2Y12_INHIBITORS, OTHER_ANTIPLATELETS]
  and: [aspirin, OTHER_ANTIPLATELETS]
  severity: moderate
  note: Both block platelets, so you bruise and bleed more easily.
  advice: They are often prescribed together after a stent or stroke. Keep to the plan, and report bleeding.
  sources: [ticagrelor]

- between: [SEROTONIN_REUPTAKE_INHIBITORS, clomipramine, trazodone]
  and: [ANTICOAGULANTS, NSAIDS, P2Y12_INHIBITORS, OTHER_ANTIPLATELETS, THROMBOLYTICS, aspirin]
  severity: moderate
  note: These antidepressants make platelets less sticky, which adds to the risk of bleeding, mostly from the stomach.
  advice: Ask about stomach protection if you take both regularly. Report black stools or unusual bruising.
  sources: [sertraline, duloxetine]

- between: [CORTICOSTEROIDS, fludrocortisone]
  and: [NSAIDS, aspirin]
  severity: moderate
  note: Stomach ulcers and bleeding are likelier when a steroid is added.
  advice: Take them with food and ask about stomach protection. Report stomach pain or black stools.
  sources: [prednisone]

- between: [ANTICOAGULANTS, P2Y12_INHIBITORS]
  and:
    - ginkgo biloba extract
    - omega-3 acid ethyl esters (usp)
    - icosapent ethyl
    - pentoxifylline
    - bismuth subsalicylate
    - diclofenac (topical)
    - vitamin e
    - nintedanib
  severity: moderate
  note: This can add a little to the blood thinner's effect.
  advice: Tell whoever manages your blood thinner, and report unusual bruising.
  sources: [warfarin, pentoxifylline]

- between: [ginkgo biloba extract]
  and: [NSAIDS, aspirin]
  severity: minor
  note: Ginkgo may make bruising and bleeding a little likelier.
  advice: Mention it to your pharmacist, and before any operation.
  sources: [INFERRED]

- between: [diclofenac (topical)]
  and: [NSAIDS, aspirin]
  severity: moderate
  note: Some diclofenac is absorbed through the skin, adding to the stomach and kidney effects of the tablets.
  advice: Ask a pharmacist before using both for more than a few days.
  sources: [diclofenac]

- between: [ORAL_BISPHOSPHONATES]
  and: [NSAIDS, aspirin]
  severity: moderate
  note: Both irritate the gullet and stomach.
  advice: Stay upright after the bone tablet. Report heartburn or pain on swallowing.
  sources: [alendronate]

- between: [tranexamic acid]
  and: [CONTRACEPTIVE_HORMONES, OESTROGENS, tretinoin]
  severity: major
  note: Blood clots, stroke and heart attack are likelier, above all with contraceptives that contain oestrogen.
  advice: Ask your prescriber before taking both. A swollen leg, chest pain or sudden breathlessness is an emergency.
  sources: [tranexamic acid]

- between: [clopidogrel]
  and: [CYP2C19_INHIBITORS, etravirine]
  severity: major
  note: The body may not activate clopidogrel fully, leaving less protection against heart attack and stroke.
  advice: Keep taking clopidogrel, and ask your prescriber about an alternative to the other medicine.
  sources: [clopidogrel, FDA]

- between: [clopidogrel]
  and: [rifampin]
  severity: major
  note: Rifampin makes the body activate more clopidogrel, which can cause bleeding.
  advice: Ask your prescriber before taking both.
  sources: [clopidogrel]

- between: [P2Y12_INHIBITORS]
  and: [FULL_OPIOIDS]
  except: [cangrelor]
  severity: moderate
  note: Opioids slow the stomach, which can delay and weaken the antiplatelet medicine.
  advice: This matters most just after a heart attack or stent. Make sure your heart team knows.
  sources: [clopidogrel]

- between: [apixaban, rivaroxaban]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: The blood thinner builds up, which can cause serious bleeding.
  advice: Ask your prescriber before taking both, as the dose or the medicine may need to change.
  sources: [apixaban, rivaroxaban]

- between: [apixaban, rivaroxaban]
  and: [MODERATE_3A4_INHIBITORS, PGP_INHIBITORS]
  severity: moderate
  note: Levels of the blood thinner rise somewhat, more so if the kidneys are weak.
  advice: Make sure your prescriber knows of both, and report unusual bleeding.
  sources: [rivaroxaban, FDA]

- between: [dabigatran etexilate, edoxaban]
  and: [PGP_INHIBITORS]
  severity: major
  note: More of the blood thinner is absorbed, which can cause serious bleeding, above all if the kidneys are weak.
  advice: Ask your prescriber whether the dose needs to change.
  sources: [dabigatran etexilate, FDA]

- between: [DIRECT_ANTICOAGULANTS, ticagrelor]
  and: [STRONG_3A4_INDUCERS]
  severity: major
  note: The blood thinner is cleared too fast to prevent clots and strokes.
  advice: Speak to your prescriber promptly about an alternative, and keep taking it meanwhile.
  sources: [apixaban, dabigatran etexilate, ticagrelor]

- between: [ticagrelor, vorapaxar, cilostazol]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: The antiplatelet medicine builds up, which can cause serious bleeding.
  advice: Ask your heart team before taking both.
  sources: [ticagrelor, cilostazol]

- between: [clopidogrel]
  and: [BOOSTERS, atazanavir, darunavir]
  severity: major
  note: The antiviral stops the body activating clopidogrel, so a stent or artery can clot.
  advice: Keep taking clopidogrel, and ask your heart team promptly about an alternative.
  sources: [cobicistat, atazanavir]

- between: [thalidomide, lenalidomide, pomalidomide]
  and: [dexamethasone]
  severity: major
  note: Clots in the legs and lungs are much likelier with both.
  advice: They are paired on purpose for myeloma, often with a blood thinner. A swollen leg or breathlessness is an emergency.
  sources: [thalidomide]

- between: [alteplase]
  and: [nitroglycerin]
  severity: moderate
  note: Nitroglycerin by drip may make the clot-dissolving medicine less effective.
  advice: Tell the emergency team what you have taken.
  sources: [NDF-RT]

- between: [rifampin]
  and: [cefazolin]
  severity: moderate
  note: Clotting can be weakened, mostly in people already prone to bleeding.
  advice: Tell the hospital team that you take rifampin.
  sources: [rifampin]

- between: [ticagrelor]
  and: [MODERATE_3A4_INHIBITORS, cyclosporine]
  severity: moderate
  note: Ticagrelor levels rise somewhat.
  advice: Make sure your heart team knows, and report unusual bleeding.
  sources: [FDA]

- between: [ticagrelor]
  and: [MODERATE_3A4_INDUCERS, dexamethasone]
  severity: moderate
  note: Ticagrelor may be cleared faster, and protect you less well.
  advice: Keep taking it, and tell your heart team.
  sources: [FDA, NDF-RT]

- between: [clopidogrel]
  and: [dexlansoprazole, lansoprazole, pantoprazole, rabeprazole]
  severity: minor
  note: These acid medicines weaken clopidogrel far less than omeprazole does.
  advice: This is a usual way to protect the stomach. Keep taking both as prescribed.
  sources: [clopidogrel]

- between: [CHOLINESTERASE_INHIBITORS]
  and: [NSAIDS]
  severity: moderate
  note: Both can irritate the stomach, making an ulcer likelier.
  advice: Report stomach pain. Black stools need emergency care.
  sources: [donepezil]

- between: [anagrelide]
  and: [cilostazol]
  severity: major
  note: They act on the heart and platelets in the same way, risking a racing heartbeat and bleeding.
  advice: Speak to your blood specialist before taking both.
  sources: [anagrelide]

- between: [cilostazol]
  and: [omeprazole, esomeprazole, fluconazole, fluvoxamine, ticlopidine, diltiazem, erythromycin]
  severity: major
  note: Cilostazol builds up, which can cause bleeding or a racing heartbeat.
  advice: Speak to your prescriber before taking both, as the cilostazol dose is usually halved.
  sources: [cilostazol]

- between: [deferasirox]
  and: [ANTICOAGULANTS, NSAIDS, aspirin]
  severity: major
  note: Deferasirox can ulcerate the gut, and the other medicine makes a serious bleed likelier.
  advice: Ask your specialist before taking both. Black stools or vomiting blood is an emergency.
  sources: [deferasirox]

- between: [icosapent ethyl]
  and: [aspirin]
  severity: minor
  note: Bruising and bleeding are slightly more common.
  advice: They are often prescribed together. Mention any unusual bleeding.
  sources: [icosapent ethyl]
