name: Itraconazole
ingredients: [itraconazole]
route: oral
class: Azole antifungal
category: infections
otherNames: []
brands: [Sporanox, Tolsura, Onmel, Canditral, Itaspor, Lozanoc]
setId: 6df5ff94-47ba-4881-abb4-b321e35a6955
boxedWarning: It can weaken the heart and must not be used for nail infections by anyone who has had heart failure. It raises the levels of many medicines, some enough to cause fatal heart rhythms.
uses: Treats deep fungal infections such as aspergillosis and histoplasmosis, and fungal nails.
dosage: For deep infections, adults take 200 to 400 mg a day, with anything over 200 mg split into two doses. Swallow the capsules whole. The liquid and the Tolsura brand are absorbed differently and cannot be swapped for them.
doseFacts:
  - { label: Deep infections, value: 200–400 mg a day }
interactions: The long list ruled out includes simvastatin, lovastatin, methadone, dofetilide, quinidine, ticagrelor, felodipine, ivabradine, lurasidone, triazolam and ergot medicines. Acid reducers and rifampicin stop it working. Have a pharmacist check everything you take.
warnings: Report breathlessness, swollen legs, yellow skin, dark urine, numbness or hearing loss straight away. Liver failure is rare but has happened in the first week.
pregnancy: It causes birth defects in animals and is kept for life-threatening infection. Use contraception until two months after finishing.
breastfeeding: It passes into milk; fluconazole is better studied.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Take capsules straight after a full meal, and avoid grapefruit.
cautionWith: [heart_failure, liver_disease, heart_disease, kidney_disease]
