name: Atovaquone with proguanil
ingredients: [atovaquone, proguanil]
route: oral
class: Antimalarial
category: infections
otherNames: []
brands: [Malarone, Maloff Protect]
setId: fc22e8d8-3bfb-4f70-a599-dd81262a4887
uses: Prevents falciparum malaria in travellers, and treats uncomplicated attacks.
dosage: For prevention, adults take one tablet a day from 1 or 2 days before arriving until 7 days after leaving. Repeat a dose if you vomit within 1 hour. Children's tablets go by weight.
doseFacts:
  - { label: Prevention, value: One a day }
  - { label: After leaving, value: 7 days }
interactions: Rifampin, rifabutin, tetracycline and metoclopramide lower its level. It can strengthen warfarin.
warnings: Fever during or after your trip needs a malaria test that day, even if you missed no tablets. Diarrhoea can stop it being absorbed. Severe kidney disease rules it out for prevention.
pregnancy: Experience is limited, and malaria is very dangerous in pregnancy. Get specialist advice, and carry on with folic acid.
breastfeeding: Some proguanil enters milk, though not enough to protect the baby.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: It needs food or a milky drink to be absorbed.
cautionWith: [kidney_disease]
