name: Trazodone
ingredients: [trazodone]
route: oral
class: Sedating antidepressant
category: mental_health
otherNames: [trazodone hydrochloride]
brands: [Desyrel, Molipaxin, Oleptro, Raldesy, Trittico, Donaren]
setId: 295e92a9-bcb0-4d53-ba62-e30020e9834b
boxedWarning: Like other antidepressants, it can increase suicidal thoughts and behaviour in young adults and children, for whom close watching is essential. It is not approved for children.
uses: Treats depression in adults. Low doses are also widely prescribed for sleep.
dosage: For depression, adults start on 150 mg a day in divided doses, rising by 50 mg every 3 to 4 days to no more than 400 mg outside hospital. Take it just after food, with most at bedtime if it makes you drowsy.
doseFacts:
  - { label: 'Depression, start', value: 150 mg a day }
  - { label: Usual daily limit, value: 400 mg }
interactions: Allow 14 days between it and an MAOI. Other serotonin medicines, sedatives and those that prolong the QT interval add to its risks, and blood thinners to bleeding. Ritonavir, ketoconazole and clarithromycin raise its level.
warnings: An erection lasting over four hours, fainting, or fever with twitching is an emergency. It causes drowsiness and dizziness on standing, so take care driving and at night. It should be reduced gradually.
pregnancy: Studies over several decades have not found more birth defects or miscarriages.
breastfeeding: It passes into milk, but the limited reports show no problems in babies.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: It heightens the effects of alcohol.
cautionWith: [heart_disease]
