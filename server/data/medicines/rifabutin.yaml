name: Rifabutin
ingredients: [rifabutin]
route: oral
class: Rifamycin antibiotic
category: infections
otherNames: []
brands: [Mycobutin]
setId: 10fb5949-5572-47bd-aaf0-018d9978cad8
uses: Prevents Mycobacterium avium complex (MAC) infection in people with advanced HIV.
dosage: Take 300 mg once a day, or 150 mg twice a day with food if it upsets your stomach. Some HIV medicines and severe kidney disease mean a lower dose.
doseFacts:
  - { label: 'Adults, once a day', value: 300 mg }
interactions: It weakens hormonal contraceptives, itraconazole and several HIV and hepatitis C medicines, and must not be used with cabotegravir and rilpivirine injections. Clarithromycin, fluconazole and ritonavir can push it to toxic levels.
warnings: A painful red eye or blurred sight needs a same-day check, as do fever, bruising or a spreading rash. Active TB must be ruled out first. It turns urine and tears orange-brown and stains soft contact lenses.
pregnancy: It has not been adequately studied in pregnant women.
breastfeeding: Its level in milk is unknown; discuss feeding with your HIV team.
pregnancyRisk: unknown
breastfeedingRisk: unknown
