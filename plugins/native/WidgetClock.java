package chores;

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.content.BroadcastReceiver;
import android.content.Context;
import android.content.Intent;
import android.os.Build;
import com.reactnativeandroidwidget.RNWidgetJsCommunication;
import java.util.Calendar;

/** Wakes the app's JavaScript at midnight, and when the clock, zone or language changes. */
public class WidgetClock extends BroadcastReceiver {
    @Override
    public void onReceive(Context context, Intent intent) {
        arm(context);
        // A runtime keeps the zone and the words that it started with.
        String action = intent.getAction();
        if (Intent.ACTION_TIMEZONE_CHANGED.equals(action) || Intent.ACTION_LOCALE_CHANGED.equals(action)) {
            Restart.ifRunning(context.getApplicationContext());
        }
        RNWidgetJsCommunication.wake(context);
    }

    /** Also called at every start of the process, since a force stop drops the alarm. */
    public static void arm(Context context) {
        Calendar midnight = Calendar.getInstance();
        midnight.add(Calendar.DAY_OF_YEAR, 1);
        midnight.set(Calendar.HOUR_OF_DAY, 0);
        midnight.set(Calendar.MINUTE, 0);
        midnight.set(Calendar.SECOND, 1);

        Intent intent = new Intent(context, WidgetClock.class);
        PendingIntent wake = PendingIntent.getBroadcast(context, 0, intent, PendingIntent.FLAG_IMMUTABLE);
        AlarmManager alarms = context.getSystemService(AlarmManager.class);
        // RTC does not wake a sleeping phone. The alarm goes off as the screen comes on.
        if (Build.VERSION.SDK_INT < Build.VERSION_CODES.S || alarms.canScheduleExactAlarms()) {
            alarms.setExact(AlarmManager.RTC, midnight.getTimeInMillis(), wake);
        } else {
            alarms.setWindow(AlarmManager.RTC, midnight.getTimeInMillis(), 10 * 60 * 1000, wake);
        }
    }
}
