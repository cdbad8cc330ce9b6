name: Clobazam
ingredients: [clobazam]
route: oral
class: Benzodiazepine for seizures
category: nerves
otherNames: []
brands: [Onfi, Frisium, Sympazan, Perizam]
setId: de03bd69-2dca-459c-93b4-541fd3e9571c
boxedWarning: With opioids it can stop breathing. It can be addictive, and ending it suddenly can cause life-threatening withdrawal and seizures.
uses: Added to other epilepsy treatment for Lennox-Gastaut syndrome, from age 2.
dosage: People over 30 kg start on 10 mg a day, rising weekly to as much as 40 mg, split into two doses. Lighter children start on 5 mg and go up to 20 mg.
interactions: Opioids and other sedatives deepen its effect. Fluconazole, fluvoxamine and omeprazole make it build up, and it can weaken hormonal contraception.
warnings: A rash with blisters or mouth sores is an emergency, as is being hard to wake. Report low mood or suicidal thoughts. Do not drive while it makes you sleepy.
pregnancy: Late in pregnancy it can leave a newborn floppy or in withdrawal. Seizures are dangerous too, so plan with your specialist.
breastfeeding: It enters milk. Watch for sleepiness, poor feeding and slow weight gain.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol raises its level as well as adding to the sedation.
cautionWith: [liver_disease, depression_or_anxiety]
