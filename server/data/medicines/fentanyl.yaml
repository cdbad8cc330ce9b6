name: Fentanyl
ingredients: [fentanyl]
route: injection
class: Strong opioid pain reliever
category: pain
otherNames: [fentanyl citrate, fentanil, fentanyl patch]
brands: [Sublimaze, Duragesic, Durogesic, Actiq, Fentora, Abstral, Matrifen, Subsys, Lazanda, Effentora, Mezolar]
setId: 0c10e465-4117-48ba-a454-23ccb7a3fcc7
boxedWarning: It can stop your breathing and can lead to addiction and fatal overdose. The danger is greater with benzodiazepines, alcohol or other sedatives, and with medicines that slow its breakdown.
uses: Controls severe pain during and just after surgery. Patches and mouth forms, which have their own labels, are for people already used to opioids.
dosage: The injection is given by anaesthetic staff, who fit the dose to your weight, health and operation and watch your breathing. For a patch or lozenge follow only your own prescription, as doses do not carry over between forms.
interactions: Ritonavir, ketoconazole and erythromycin can raise it to dangerous levels. Sleeping tablets, gabapentin and other sedatives slow breathing further. Avoid it within two weeks of an MAOI; other antidepressants can cause serotonin overload.
warnings: 'Slow or shallow breathing, blue lips or being hard to wake is an emergency: call an ambulance and give naloxone if you have it. Heat makes a patch release too much, and even a used patch can kill a child. Patches, lozenges and sprays are only for people already used to strong opioids.'
pregnancy: It is used in labour only under supervision, as it can slow the baby's breathing. Long use during pregnancy can cause withdrawal in the newborn.
breastfeeding: A single hospital dose rarely matters, but with continued use a baby may become sleepy or breathe poorly.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Grapefruit juice can raise its level.
alcohol: Drinking with fentanyl can be fatal.
cautionWith: [asthma, copd, epilepsy, kidney_disease, liver_disease]
