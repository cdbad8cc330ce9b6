- between: [OPIOIDS]
  and: [STRONG_SEDATIVES]
  severity: major
  note: Together they can cause deep sedation, slowed breathing, coma and death.
  advice: Take both only if one prescriber planned it. Avoid alcohol, ask about naloxone, and call emergency services if someone is hard to wake.
  sources: [oxycodone, alprazolam]

- between: [OPIOIDS]
  and: [GABAPENTINOIDS, MUSCLE_RELAXANTS, ANTIPSYCHOTICS, promethazine, ketamine, propofol]
  severity: major
  note: This deepens the opioid's drowsiness and can slow breathing dangerously, most of all in older people and those with lung disease.
  advice: Check that your prescriber knows of both, and avoid alcohol. Call emergency services if someone is hard to wake.
  sources: [oxycodone, gabapentin]

- between: [OXYBATES]
  and: [SEDATIVES, OPIOIDS, ketamine, propofol, valproate]
  severity: major
  note: Oxybate with another sedating medicine can stop breathing during sleep.
  advice: Speak to your sleep specialist before taking both.
  sources: [oxybate]

- between: [OPIOIDS]
  and: [SEDATIVES]
  severity: moderate
  note: Drowsiness and constipation add up, and high doses can slow breathing.
  advice: Avoid alcohol, and do not drive until you know how the pair affects you.
  sources: [oxycodone]

- between: [SEDATIVES]
  severity: moderate
  note: Both cause drowsiness, which adds up to slower reactions and more falls.
  advice: Avoid alcohol, and do not drive until you know how the pair affects you.
  sources: [zolpidem, lorazepam, hydroxyzine]

- between:
    - DOPAMINE_AGONISTS
    - dronabinol
    - flibanserin
    - metoclopramide
    - scopolamine
    - thalidomide
    - topiramate
    - valproate
    - cannabidiol
    - cenobamate
    - dantrolene
    - ketamine
    - VMAT2_INHIBITORS
    - lasmiditan
    - propofol
    - rufinamide
  and: [SEDATIVES, OPIOIDS]
  severity: moderate
  note: Sleepiness, dizziness and poor concentration can be worse with both.
  advice: Take care with driving and alcohol, above all after a dose change.
  sources: [pramipexole, topiramate, thalidomide]

- between: [azelastine, cetirizine, levocetirizine, brimonidine (ophthalmic)]
  and: [STRONG_SEDATIVES, OPIOIDS, GABAPENTINOIDS, MUSCLE_RELAXANTS, SEDATING_ANTIHISTAMINES]
  severity: minor
  note: Some people feel sleepier with both.
  advice: See how you feel before driving.
  sources: [azelastine, levocetirizine]

- between: [naltrexone, nalmefene, samidorphan]
  and: [OPIOIDS]
  severity: major
  note: The opioid is blocked, which can bring on sudden, severe withdrawal. Taking more to overcome the block can kill.
  advice: Speak to your prescriber before taking either while on the other.
  sources: [naltrexone]

- between: [naloxone]
  and: [FULL_OPIOIDS]
  severity: moderate
  note: Naloxone reverses opioids, and can bring on sudden withdrawal.
  advice: Always give rescue naloxone, which holds nothing else, for a suspected overdose. Then call emergency services.
  sources: [naloxone]

- between: [PARTIAL_OPIOIDS]
  and: [OPIOIDS]
  severity: major
  note: One opioid can displace the other and cause withdrawal, or add to it and slow breathing.
  advice: Make sure one prescriber is managing both.
  sources: [morphine, buprenorphine]

- between: [ANTICHOLINERGICS]
  severity: moderate
  note: Both dry the body out and dull the mind, adding to constipation, blurred sight, trouble passing urine, drowsiness and confusion.
  advice: Ask a pharmacist about alternatives, especially over the age of 65.
  sources: [oxybutynin, dicyclomine]

- between: [OPIOIDS]
  and: [BLADDER_ANTIMUSCARINICS, OTHER_ANTIMUSCARINICS, loperamide]
  severity: moderate
  note: Severe constipation or trouble passing urine is likelier.
  advice: Ask about a laxative. Get care for a swollen, painful belly.
  sources: [oxycodone]

- between: [INHALED_ANTIMUSCARINICS]
  and: [BLADDER_ANTIMUSCARINICS, OTHER_ANTIMUSCARINICS, SEDATING_ANTIHISTAMINES, TRICYCLICS]
  severity: minor
  note: Dry mouth, constipation and trouble passing urine can add up.
  advice: Mention these to your prescriber if they appear.
  sources: [tiotropium]

- between: [clozapine]
  and: [BLADDER_ANTIMUSCARINICS, OTHER_ANTIMUSCARINICS, TRICYCLICS, cyclobenzaprine, diphenhydramine, loperamide]
  severity: major
  note: The bowel can slow to a dangerous standstill.
  advice: Ask your clozapine team first, and report constipation straight away.
  sources: [clozapine]

- between: [clozapine, olanzapine]
  and: [BENZODIAZEPINES]
  severity: major
  note: Blood pressure and breathing can drop suddenly, mainly when treatment starts or is injected.
  advice: Check that one prescriber planned both. Collapse or slow breathing is an emergency.
  sources: [olanzapine, INFERRED]

- between: [diphenoxylate]
  and: [STRONG_SEDATIVES, OPIOIDS, loperamide]
  severity: moderate
  note: Diphenoxylate is a weak opioid, and adds to drowsiness and constipation.
  advice: Ask a pharmacist first, and keep to the stated dose.
  sources: [diphenoxylate]

- between: [alosetron]
  and: [OPIOIDS, loperamide, diphenoxylate, BLADDER_ANTIMUSCARINICS, OTHER_ANTIMUSCARINICS]
  severity: major
  note: Both slow the bowel, which can become blocked or tear.
  advice: Ask your prescriber first, and call them the same day if you become constipated.
  sources: [alosetron]

- between: [naloxegol]
  and: [naltrexone, naloxone, naldemedine, methylnaltrexone]
  severity: major
  note: Both block opioids, so withdrawal is likelier.
  advice: Check with your prescriber before taking both regularly. In an overdose, always give naloxone.
  sources: [naloxegol]

- between: [lubiprostone]
  and: [methadone]
  severity: minor
  note: Methadone may keep the laxative from working.
  advice: Tell your prescriber if constipation does not improve.
  sources: [lubiprostone]
