name: Hydromorphone
ingredients: [hydromorphone]
route: oral
class: Strong opioid pain reliever
category: pain
otherNames: []
brands: [Dilaudid, Exalgo, Palladone, Jurnista]
setId: 4c5c1cc8-c42b-46e3-ad68-8e22f57101f2
boxedWarning: It can cause addiction and fatally slow breathing, above all with alcohol, benzodiazepines or other sedatives. One dose swallowed by a child can kill. Long use in pregnancy causes withdrawal in the newborn.
uses: Relieves severe pain when other painkillers are not enough.
dosage: Adults usually start on 2 to 4 mg every 4 to 6 hours as needed, and less with kidney or liver disease. It is much stronger than morphine, so never take more than prescribed.
doseFacts:
  - { label: Adult start, value: 2–4 mg }
  - { label: Every, value: 4–6 h }
interactions: Sleeping tablets, gabapentin, pregabalin and muscle relaxants make overdose more likely. Avoid it within two weeks of an MAOI. Buprenorphine or naltrexone can set off withdrawal.
warnings: If someone cannot be woken or is barely breathing, call an ambulance and give naloxone. Expect constipation, and do not drive while drowsy. It is unsafe with severe asthma or a blocked bowel, and regular use needs a gradual finish.
pregnancy: Tell your maternity team, as the baby may need treatment for withdrawal or slow breathing.
breastfeeding: Low levels enter milk. Get emergency help if your baby is limp or hard to wake.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink; the combination can stop your breathing.
cautionWith: [asthma, copd, kidney_disease, liver_disease, epilepsy]
