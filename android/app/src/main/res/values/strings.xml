<resources>
    <string name="health_rationale_title">How Waypace uses your health data</string>
    <string name="health_rationale_message">Waypace reads your workouts, with their routes, heart rate, distance and calories, to show them in your history. It reads the calories you eat to compare them with those you burn, and saves your Waypace workouts to Health Connect.\n\nThis data is stored in your Waypace account. Imported workouts are private until you share them, and your heart rate is only ever shown to you. Deleting your account deletes all of it.</string>
</resources>
