name: Isoniazid
ingredients: [isoniazid]
route: oral
class: Tuberculosis antibiotic
category: infections
otherNames: [INH, isonicotinic acid hydrazide]
brands: [Nydrazid, Laniazid, Rimifon]
setId: 6dab7b7b-a3a9-47ef-b423-134bc6970d8b
boxedWarning: It can cause severe, sometimes fatal hepatitis, even after months, and more often with age or daily drinking. Contact your TB team the same day about lost appetite, sickness, great tiredness, dark urine or yellow eyes.
uses: Treats active tuberculosis with other medicines, and stops a dormant infection from waking.
dosage: For active TB, adults take 5 mg per kg and children 10 to 15 mg per kg once a day, in both cases up to 300 mg. Supervised courses may use larger doses on fewer days.
doseFacts:
  - { label: 'Adults, each day', value: 5 mg per kg }
  - { label: Limit if taken daily, value: 300 mg }
interactions: It raises phenytoin, carbamazepine, valproate and theophylline levels. Paracetamol and rifampicin add to the strain on the liver.
warnings: It can damage nerves, so vitamin B6 is often given with it; report tingling feet, clumsiness or changes in sight. A severe rash needs emergency care. It must not be taken with acute liver disease, or if it has injured your liver before.
pregnancy: Active TB is still treated in pregnancy, with vitamin B6 and liver checks. Preventive courses often wait until after the birth.
breastfeeding: The small amount in milk does no harm, but does not protect the baby from TB either.
pregnancyRisk: caution
breastfeedingRisk: low
food: Take it on an empty stomach. Mature cheese, red wine and fish such as tuna can cause flushing and palpitations.
alcohol: Drinking raises the risk of hepatitis.
cautionWith: [liver_disease, kidney_disease]
