area: background
ages: [14, 120]
symptoms:
  smoker:
    name: Smokes, or used to
    also: smoker, smoking, smoking history, cigarettes, tobacco, ex smoker, heavy smoker, pack years
  heavy_drinking:
    name: Drinks a lot of alcohol
    also: alcohol, heavy drinking, alcoholic, binge drinking, alcohol abuse, drank last night, hangover, heavy alcohol use, heavy drinker, drinks alcohol, hungover, drunk
  stopped_drinking:
    name: Just stopped drinking heavily
    also: alcohol withdrawal, stopped alcohol, quit drinking
    kindOf: [heavy_drinking]
  street_drugs:
    name: Took street drugs
    also: cocaine, ecstasy, mdma, amphetamines, meth, cannabis, injects drugs, recreational drugs
  stress:
    name: Under a lot of stress
    also: stress, work stress, bereavement, burnout, stressed
  unprotected_sex:
    name: Unprotected sex or a new partner
    also: unprotected sex, new sexual partner, sexually active, multiple partners
  contact_lenses:
    name: Wears contact lenses
    also: contact lens
  screen_use:
    name: Long hours at a screen
    also: screen time, computer work, desk work
  overweight:
    name: Overweight
    also: obese, obesity, high bmi
  high_blood_pressure:
    name: Long-term high blood pressure
    also: high blood pressure, hypertension, history of hypertension
  heart_disease:
    name: Heart disease
    also: previous heart attack, coronary artery disease, history of angina, stent, atrial fibrillation, high cholesterol, heart valve disease, heart murmur, heart attack years ago, afib, pacemaker, heart bypass, heart problems
  heart_failure:
    name: Heart failure
    also: congestive heart failure, weak heart
    kindOf: [heart_disease]
  stroke:
    name: A stroke in the past
    also: previous stroke, history of stroke, previous tia, stroke years ago
  blood_clots:
    name: A blood clot in the past
    also: previous dvt, history of blood clots, clotting disorder, thrombophilia
  copd:
    name: COPD
    also: emphysema, chronic bronchitis, chronic obstructive pulmonary disease, chronic lung disease, history of copd
  stomach_ulcer:
    name: A stomach ulcer in the past
    also: peptic ulcer, history of stomach ulcer
  thyroid_disease:
    name: Thyroid disease
    also: thyroid problem, family history of thyroid disease
  gallstones:
    name: Gallstones in the past
    also: gallstones, history of gallstones
  belly_surgery:
    name: An operation on the belly in the past
    also: previous abdominal surgery, adhesions, appendectomy, hysterectomy
  depression_or_anxiety:
    name: Depression or anxiety in the past
    also: history of depression, history of anxiety, mental illness
  takes_blood_thinner:
    name: Takes a blood thinner
    also: blood thinners, anticoagulant, warfarin, apixaban, rivaroxaban, eliquis, xarelto, clopidogrel
    medicines: [ANTICOAGULANTS, P2Y12_INHIBITORS]
  takes_nsaid:
    name: Often takes ibuprofen, aspirin or the like
    also: nsaid use, ibuprofen, aspirin, naproxen, anti inflammatory painkillers, frequent painkillers
    medicines: [NSAIDS, aspirin]
  takes_pressure_medicine:
    name: Takes blood pressure or water tablets
    also: blood pressure medication, diuretics, water pills, antihypertensives
    medicines: [BLOOD_PRESSURE_MEDICINES]
  takes_ace_inhibitor:
    name: Takes an ACE inhibitor, such as lisinopril
    also: ace inhibitor, lisinopril, ramipril, enalapril
    kindOf: [takes_pressure_medicine]
    medicines: [ACE_INHIBITORS]
  takes_statin:
    name: Takes a statin
    also: statin, atorvastatin, simvastatin
    medicines: [STATINS]
  takes_opioid:
    name: Takes an opioid, such as codeine or morphine
    also: opioids, morphine, codeine, heroin, fentanyl, oxycodone
    medicines: [OPIOIDS]
  takes_antidepressant:
    name: Takes an antidepressant
    also: ssri, sertraline, fluoxetine, antidepressants
    medicines: [SEROTONIN_REUPTAKE_INHIBITORS, MAO_INHIBITORS]
