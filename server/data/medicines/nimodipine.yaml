name: Nimodipine
ingredients: [nimodipine]
route: oral
class: Calcium channel blocker
category: nerves
otherNames: []
brands: [Nimotop, Nymalize]
setId: a323ebd8-ef1b-439b-93d1-ba73a5b0127d
boxedWarning: The liquid in the capsules must never be injected. People have died when it was given into a vein by mistake.
uses: Limits brain damage from narrowed blood vessels after a burst aneurysm (subarachnoid haemorrhage).
dosage: The dose is 60 mg every 4 hours for 21 days, begun within 96 hours of the bleed. Swallow the capsules whole.
doseFacts:
  - { label: Adults, value: 60 mg }
  - { label: Every, value: 4 h }
  - { label: Course, value: 21 days }
interactions: Clarithromycin, ritonavir, ketoconazole, itraconazole, voriconazole and nefazodone must not be taken with it, as blood pressure can plunge. Rifampin, carbamazepine, phenytoin, phenobarbital and St John's wort can stop it working.
warnings: It lowers blood pressure, so report faintness or a very slow pulse. Cirrhosis lets it build up. New weakness, confusion or a severe headache is an emergency.
pregnancy: It has harmed unborn animals and human data are lacking. After a brain bleed, the benefit may still outweigh that risk.
breastfeeding: Little is known about its effect on a breastfed baby; ask the hospital team.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Take it an hour before or two hours after meals, and avoid grapefruit juice.
cautionWith: [liver_disease]
