{{ controls.input("name", "Full name", user.name if user else "", autocomplete="off") }}
{{ controls.input("email", "Work email", user.email if user else "", type="email", autocomplete="off", hint="They sign in with it, and get their codes there.") }}
{{ controls.person("manager", "Manager", user.manager if user, hint="Decides their leave and every “manager” step. Leave empty for none.") }}
{{ controls.select("language", "Language of their emails", languages, user.language if user else "en") }}
{{ controls.checkbox("is_administrator", "Administrator", user and user.role == "admin", "Can open this workspace and change everything in it.") }}
