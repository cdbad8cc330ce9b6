area: background
symptoms:
  sick_contact:
    name: Someone close has the same illness
    also: sick contacts, contact with sick person, family also ill, going round school, exposure to illness, daycare, others at home are sick, exposed to flu, exposed to strep, others itching at home, outbreak
  covid_contact:
    name: Contact with COVID-19, or a positive test
    also: covid exposure, positive covid test, covid, coronavirus
    kindOf: [sick_contact]
  tb_contact:
    name: Contact with tuberculosis
    also: tb exposure, tb contact
  recent_cold:
    name: A cold or other infection in the last few weeks
    also: recent cold, recent viral illness, after a cold, recent upper respiratory infection, recent infection, recent flu, recent stomach bug, recent throat infection, history of a cold
  worse_again:
    name: Got better, then worse again
    also: double sickening, worse after improving, cold not getting better
    kindOf: [recent_cold]
  tropical_travel:
    name: Recent travel to a tropical country
    also: recent travel, travel abroad, foreign travel, travel to africa, travel to asia, malaria area, returned from tropics, travel to south america, travel to india, travel to central america, trip overseas, came back from abroad, holiday abroad, visited africa, safari, back from africa, back from india, back from thailand, back from nigeria
  suspect_food:
    name: Ate or drank something doubtful
    also: undercooked food, undercooked chicken, bad food, food poisoning, contaminated water, raw seafood, undercooked meat, takeaway, picnic, leftovers, stream water, unpasteurised milk, undercooked beef burger, ate at restaurant
  after_dairy:
    name: Worse after milk or dairy
    also: after dairy, after drinking milk, lactose, bloating after milk
  after_gluten:
    name: Worse after bread or pasta
    also: gluten, after wheat, after eating bread
  recent_surgery:
    name: Surgery in the last three months
    also: recent surgery, recent operation, postoperative, hip replacement, knee replacement, recent hospital stay, recently hospitalised
  immobility:
    name: A long journey or days in bed lately
    also: long flight, bed rest, immobility, immobile, long car journey, bedridden, leg in cast, long haul flight, immobilisation, prolonged sitting
  overuse:
    name: Recent heavy lifting or unusual exercise
    also: heavy lifting, overuse, after exercise, repetitive movements, after the gym, lifted boxes, strenuous activity, overexertion, pulled muscle, typing, after running, shovelling
  heat_exposure:
    name: A long time in the heat
    also: heat exposure, hot weather, heatwave, overheated, exercising in heat, working in the sun, heatstroke, heat stroke, sunstroke, left in hot car, out in the sun all day
  cold_exposure:
    name: A long time in the cold
    also: cold exposure, fell in cold water, freezing weather
  high_altitude:
    name: High in the mountains
    also: high altitude, altitude sickness, mountain climbing, trekking
  fumes:
    name: Near a faulty heater, smoke or fumes
    also: carbon monoxide, gas heater, faulty boiler, fumes, generator indoors, gas leak, carbon monoxide alarm, car exhaust, charcoal indoors, gas fire, gas smell
  allergen_exposure:
    name: Just had a food or thing that may cause allergy
    also: ate peanuts, ate shellfish, food allergy, allergen exposure, allergic reaction, nut allergy, peanut allergy, latex, ate cashews, ate egg, ate prawns, ate sesame, reaction after eating
  pollen:
    name: Worse with pollen, dust or pets
    also: pollen, seasonal symptoms, worse in spring, around cats, dust, worse outdoors, seasonal allergies
  allergies:
    name: Hay fever, eczema or allergies in the past
    also: hay fever, allergies, atopy, history of eczema, family history of allergies, history of hay fever
  ibuprofen_allergy:
    name: An allergy that rules out ibuprofen
    also: allergic to ibuprofen, allergic to aspirin, nsaid allergy
    allergen: ibuprofen
  paracetamol_allergy:
    name: An allergy that rules out paracetamol
    also: allergic to paracetamol, allergic to acetaminophen
    allergen: acetaminophen
  unvaccinated:
    name: Behind with vaccines
    also: unvaccinated, not vaccinated, not immunised, missed vaccines, no tetanus shot, unimmunised, no vaccinations
  asthma:
    name: Asthma
    also: history of asthma, asthmatic, uses an inhaler, previous asthma attacks
  diabetes:
    name: Diabetes
    also: diabetic, type 1 diabetes, history of diabetes
  epilepsy:
    name: Epilepsy
    also: epileptic, history of seizures
  migraine:
    name: Migraines in the past
    also: history of migraine, family history of migraine
  kidney_disease:
    name: Kidney disease
    also: renal failure, dialysis, chronic kidney disease
  liver_disease:
    name: Liver disease
    also: cirrhosis, history of hepatitis
  cancer:
    name: Cancer, now or in the past
    also: cancer, history of cancer, malignancy, tumour
  weak_immune_system:
    name: A weak immune system
    also: immunocompromised, immunosuppressed, hiv, chemotherapy, transplant, no spleen, chemo, low white cells
    medicines: [STRONG_IMMUNOSUPPRESSANTS, TNF_BLOCKERS, JAK_INHIBITORS, methotrexate]
  sickle_cell_disease:
    name: Sickle cell disease
    also: sickle cell anaemia
  takes_antibiotics:
    name: Antibiotics, now or lately
    also: recent antibiotics, taking antibiotics, amoxicillin, clindamycin
    medicines: [PENICILLINS, CEPHALOSPORINS, QUINOLONES, MACROLIDES, clindamycin]
  new_medicine:
    name: Started a new medicine lately
    also: new medication, new drug, started new tablets, dose increased
  takes_insulin:
    name: Takes insulin or a tablet that can make sugar low
    also: insulin, takes insulin, gliclazide, sulfonylurea
    medicines: [INSULINS, INSULIN_RELEASERS]
  takes_steroids:
    name: Takes steroid tablets
    also: steroids, prednisolone, prednisone
    medicines: [CORTICOSTEROIDS]
  missed_meal:
    name: Missed a meal or drank little
    also: skipped meal, fasting today, not drinking enough water, missed meal
