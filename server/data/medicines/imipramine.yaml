name: Imipramine
ingredients: [imipramine]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: []
brands: [Tofranil, Tofranil-PM]
setId: 490263ce-b4d2-428a-87da-fcd07f85499a
boxedWarning: Suicidal thinking can increase in children and young adults taking antidepressants. Seek help right away for worsening mood or unusual behaviour.
uses: Treats depression, and is sometimes used for a short time for bedwetting from age 6.
dosage: Adults treated at home start on 75 mg a day, rising to 150 mg and no higher than 200 mg. Teenagers and older people start on 30 to 40 mg a day. For bedwetting the start is 25 mg an hour before bed.
doseFacts:
  - { label: Adult start, value: 75 mg a day }
  - { label: Limit at home, value: 200 mg a day }
interactions: It can be fatal within two weeks of an MAOI. Fluoxetine, paroxetine, cimetidine and quinidine raise its level. Decongestants, sedatives and bladder medicines add to its side effects.
warnings: An overdose is very dangerous, so lock it away from children. It can cause dry mouth, constipation, trouble passing urine and faintness. Palpitations or eye pain need urgent care, and it is not used soon after a heart attack.
pregnancy: Some birth defects have been reported, without proof that it caused them. Review it with your doctor.
breastfeeding: It probably enters milk, and the label advises against nursing; ask your doctor.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: It magnifies the effects of alcohol.
cautionWith: [heart_disease, epilepsy, thyroid_disease, liver_disease, kidney_disease]
