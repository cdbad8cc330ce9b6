name: Voriconazole
ingredients: [voriconazole]
route: oral
class: Azole antifungal
category: infections
otherNames: []
brands: [Vfend, Voritek]
setId: 67c174da-41b8-4738-8a22-dd814b8e96b8
uses: Treats invasive aspergillosis and other serious fungal infections, from age two.
dosage: After starting by drip, adults usually take 200 mg every 12 hours, or half that if under 40 kg. Liver disease needs less, and children are dosed by weight.
doseFacts:
  - { label: Adults, value: 200 mg }
  - { label: Every, value: 12 h }
interactions: Rifampin, rifabutin, carbamazepine, phenobarbital, efavirenz, ritonavir and St John's wort make it fail. It must not be taken with sirolimus, pimozide, quinidine, ivabradine, lurasidone, eplerenone or ergot medicines. It also strongly raises warfarin, tacrolimus, some statins and opioids.
warnings: Blurred or oddly bright vision is common, so do not drive at night. Cover up in the sun, as it causes burns and, with long use, skin cancer. Jaundice, fainting or a blistering rash needs urgent care.
pregnancy: It caused cleft palate and kidney defects in animals. Use contraception, and tell your specialist at once if you conceive.
breastfeeding: There are no data on it in breast milk.
pregnancyRisk: avoid
breastfeedingRisk: unknown
food: Take it at least an hour before or after a meal.
cautionWith: [liver_disease, heart_disease]
